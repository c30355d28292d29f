export type ScanDevice = object;

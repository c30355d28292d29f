export type CastDevice = object;

export function ScanButton() {
  return null;
}

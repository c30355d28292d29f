export function MicButton() {
  return null;
}

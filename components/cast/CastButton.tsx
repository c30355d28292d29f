export function CastButton() {
  return null;
}

export function voiceStandIn() {
  return {};
}

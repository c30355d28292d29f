export function scanStandIn() {
  return {};
}

export function castStandIn() {
  return {};
}

/** Groups digits the Indian way: 20,000 and 1,20,000. */
export function groupDigits(count: number): string {
  return String(count).replace(/\d(?=(\d\d)*\d{3}$)/g, "$&,");
}

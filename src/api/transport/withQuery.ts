/** Adds an escaped query to an address. The glance engine has no `URLSearchParams`. */
export function withQuery(address: string, parameters: Record<string, string | number>): string {
  const pairs = Object.entries(parameters).map(pair => pair.map(encodeURIComponent).join('='));
  return `${address}?${pairs.join('&')}`;
}

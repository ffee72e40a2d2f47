export function createFakeMap() {
  return { MapHost: () => null };
}

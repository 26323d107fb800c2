export function createFakeFileStorage() {
  return {};
}

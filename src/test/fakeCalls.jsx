export function createFakeCalls() {
  return {};
}

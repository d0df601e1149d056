export function getDevTimeMs(): number {
  return Date.now();
}

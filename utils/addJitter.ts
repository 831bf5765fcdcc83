/** Varies `delayMs` by up to half, so that phones which failed together do not retry together. */
export function addJitter(delayMs: number): number {
  return delayMs * (0.5 + Math.random());
}

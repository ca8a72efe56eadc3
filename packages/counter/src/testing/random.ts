/** A repeatable stream of numbers from 0 up to 1 (Lehmer's generator). */
export function seededRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = ((Math.abs(seed) + 1) * 7919) % modulus;
  const next = (): number => (state = (state * 48271) % modulus) / modulus;
  // Small seeds start with small numbers.
  next();
  return next;
}

/** Makes numbers in [0, 1) that repeat for a seed. It uses xorshift, which is cheap without a JIT. */
export function seededRandom(seed: number): () => number {
  // Neighbouring seeds are scrambled apart, and the state must never be zero.
  let state = Math.imul(seed ^ 0x5bd1e995, 0x9e3779b1);
  state = Math.imul(state ^ (state >>> 15), 0x85ebca6b);
  state = state ^ (state >>> 13) || 1;
  return () => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 0) / 0x100000000;
  };
}

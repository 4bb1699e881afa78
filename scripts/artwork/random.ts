/** Returns a Lehmer generator of numbers in 0..1, so that a render is repeatable. `seed` must be positive. */
export function createRandom(seed: number): () => number {
  const modulus = 2_147_483_647
  let state = seed
  return () => {
    state = (state * 48_271) % modulus
    return state / modulus
  }
}

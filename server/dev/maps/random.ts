const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Park-Miller generator: the same `seed` always gives the same sequence. */
export function createRandom(seed: number) {
  let state = seed;

  function pickNumber(min = 0, max = 1): number {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    return items[Math.floor(pickNumber(0, items.length))] as Item;
  }

  return { pickNumber, pickItem };
}

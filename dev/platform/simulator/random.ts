const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;
const WARM_UP_COUNT = 3;

export interface Random {
  /** Returns an integer from `min` to `max`, both inclusive. */
  nextInteger(min: number, max: number): number;
  pickItem<Item>(items: ArrayLike<Item>): Item;
  nextString(alphabet: string, length: number): string;
}

/** A Park-Miller generator: equal seeds give equal sequences. */
export function createRandom(seed: number): Random {
  let state = (Math.abs(Math.trunc(seed)) % (MODULUS - 1)) + 1;

  function nextInteger(min: number, max: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return min + Math.floor((state / MODULUS) * (max - min + 1));
  }

  function pickItem<Item>(items: ArrayLike<Item>): Item {
    return items[nextInteger(0, items.length - 1)] as Item;
  }

  // The first values of neighbouring seeds are close to each other.
  for (let index = 0; index < WARM_UP_COUNT; index++) {
    nextInteger(0, 1);
  }

  return {
    nextInteger,
    pickItem,
    nextString: (alphabet, length) => Array.from({ length }, () => pickItem(alphabet)).join(''),
  };
}

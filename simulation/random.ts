import { createHash } from 'node:crypto';

export interface Random {
  /** From 0 up to, and not including, 1. */
  getFraction: () => number;
  getInteger(min: number, max: number): number;
  hasChance(probability: number): boolean;
  pickOne<Value>(values: readonly Value[]): Value | undefined;
  pickSome<Value>(values: readonly Value[], probability: number): Value[];
  pickWeighted<Entry extends { weight: number }>(entries: readonly Entry[]): Entry;
}

export function createRandom(seed: number): Random {
  let drawCount = 0;
  const getFraction = (): number =>
    createHash('sha256').update(`${seed}:${++drawCount}`).digest().readUInt32BE() / 2 ** 32;
  const getInteger = (min: number, max: number): number => min + Math.floor(getFraction() * (max - min + 1));

  return {
    getFraction,
    getInteger,
    hasChance: (probability) => getFraction() < probability,
    pickOne: (values) => values[getInteger(0, values.length - 1)],
    pickSome: (values, probability) => values.filter(() => getFraction() < probability),
    pickWeighted(entries) {
      let remainder = getFraction() * entries.reduce((sum, { weight }) => sum + weight, 0);
      const entry = entries.find(({ weight }) => (remainder -= weight) < 0);
      if (!entry) throw new Error('entries has no positive weight.');
      return entry;
    },
  };
}

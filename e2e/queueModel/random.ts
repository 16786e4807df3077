let state = Number(process.env.QUEUE_MODEL_SEED ?? 1);

/** The Park-Miller generator. */
export function getRandom(): number {
  state = (state * 48_271) % 2_147_483_647;
  return state / 2_147_483_647;
}

export function pickInteger(limit: number): number {
  return Math.floor(getRandom() * limit);
}

export function pickOne<Value>(values: readonly Value[]): Value | undefined {
  return values[pickInteger(values.length)];
}

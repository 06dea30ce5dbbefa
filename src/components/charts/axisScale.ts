const STEP_FACTORS = [1, 2, 3, 4, 5, 10];

/** Returns a round axis maximum of at least `maxValue` whose half is a multiple of `unit`. */
export function getAxisMaximum(maxValue: number, unit: number): number {
  const minStep = maxValue > 0 ? Math.max(1, maxValue / unit / 2) : 50;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const factor =
    STEP_FACTORS.find((candidate) => candidate * magnitude >= minStep) ?? 10;
  return 2 * factor * magnitude * unit;
}

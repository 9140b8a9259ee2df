export type DischargeCurve = [millivolts: number, percent: number][];

// Points of the vendor's discharge curves, in descending order.
// prettier-ignore
export const IDLE_CURVE: DischargeCurve = [
  [4048, 100], [3995, 97], [3948, 90], [3853, 73], [3758, 60], [3710, 50], [3679, 41],
  [3652, 29], [3626, 20], [3573, 10], [3552, 6], [3394, 3], [3124, 1], [2517, 0],
];

/** The voltage drops while the radio transmits. */
// prettier-ignore
export const INVENTORY_CURVE: DischargeCurve = [
  [3921, 100], [3795, 96], [3742, 92], [3679, 80], [3642, 70], [3605, 60], [3573, 50],
  [3557, 40], [3536, 30], [3520, 20], [3457, 9], [3415, 6], [3241, 2], [2612, 0],
];

/** Interpolates linearly between `points`, which descend in x, and clamps outside them. */
export function interpolateCurve(points: [x: number, y: number][], x: number): number {
  let upper: [number, number] | undefined;
  for (const lower of points) {
    if (x >= lower[0]) {
      if (!upper) return lower[1];
      return lower[1] + ((x - lower[0]) / (upper[0] - lower[0])) * (upper[1] - lower[1]);
    }
    upper = lower;
  }
  return upper?.[1] ?? 0;
}

export function getBatteryPercent(millivolts: number, isInventoryRunning: boolean): number {
  return Math.round(interpolateCurve(isInventoryRunning ? INVENTORY_CURVE : IDLE_CURVE, millivolts));
}

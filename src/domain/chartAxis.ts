/** Returns a round number, at least `maxValue`, whose half is round too. */
export function getAxisMaximum(maxValue: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(maxValue, 1)));
  return (
    magnitude * ([1, 1.2, 1.6, 2, 3, 4, 5, 6, 8].find((step) => step * magnitude >= maxValue) ?? 10)
  );
}

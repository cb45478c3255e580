/** A price for an amount, as in "89.58 for 50 lb". */
export interface CostBasis {
  costMinor: number;
  costQuantityMicro: number;
}

/** Returns value × numerator ÷ denominator, rounded half up. The product may exceed 2^53. */
export function scaleInteger(value: number, numerator: number, denominator: number): number {
  const divisor = BigInt(denominator);
  return Number((BigInt(value) * BigInt(numerator) * 2n + divisor) / (divisor * 2n));
}

export function calculateLineCost(quantityMicro: number, basis: CostBasis): number {
  return scaleInteger(quantityMicro, basis.costMinor, basis.costQuantityMicro);
}

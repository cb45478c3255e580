import { calculateLineCost } from '../../src/domain/cost';
import { toMicro } from '../../src/domain/quantity';

test.each([
  [2, 4108, 128, 64],
  [50, 5717, 128, 2233],
  [64, 9500, 78, 7795],
  [30, 16356, 500, 981],
  [10, 8958, 50, 1792],
])(
  '%d units at %d hundredths for %d units cost %d',
  (quantity, costMinor, costQuantity, expectedMinor) => {
    const basis = { costMinor, costQuantityMicro: toMicro(costQuantity) };

    expect(calculateLineCost(toMicro(quantity), basis)).toBe(expectedMinor);
  },
);

test('calculateLineCost is exact when the intermediate product exceeds 2^53', () => {
  const basis = { costMinor: 99_999_999_899, costQuantityMicro: toMicro(2000) };

  expect(calculateLineCost(toMicro(1000), basis)).toBe(49_999_999_950);
});

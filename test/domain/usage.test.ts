import { toMicro } from '../../src/domain/quantity';
import { convertQuantity, listCompatibleUnits } from '../../src/domain/units';
import { calculateUsageTotals, repeatUsage } from '../../src/domain/usage';

test.each([
  [250, 'ml', 0.25, 'L'],
  [1, 'gal', 128, 'flOz'],
  [1, 'lb', 453.59237, 'g'],
  [1, 'flOz', 29.57353, 'ml'],
])('%d %s converts to %d %s', (quantity, from, expectedQuantity, to) => {
  expect(convertQuantity(toMicro(quantity), from, to)).toBe(toMicro(expectedQuantity));
});

describe.each(['g', 'kg', 'oz', 'lb'])('the mass unit %s', (massUnit) => {
  test.each(['ml', 'L', 'flOz', 'gal'])('never converts to %s', (volumeUnit) => {
    expect(() => convertQuantity(1, massUnit, volumeUnit)).toThrow('cannot convert');
  });

  test('is offered with mass units only', () => {
    expect(listCompatibleUnits(massUnit)).toEqual(['g', 'kg', 'oz', 'lb']);
  });
});

test('80 gal at 0.8 fl oz per gal takes 64 fl oz', () => {
  const amount = {
    enteredMicro: toMicro(80),
    enteredUnit: 'gal',
    mixRateMicro: toMicro(0.8),
    mixRateUnit: 'flOz',
  };

  const totals = calculateUsageTotals(amount, 'flOz', {
    costMinor: 9500,
    costQuantityMicro: toMicro(78),
  });

  expect(totals).toEqual({ quantityMicro: toMicro(64), lineCostMinor: 7795 });
});

test('repeatUsage keeps the areas and drops the lot number', () => {
  expect(repeatUsage({ areasTreated: 'Kitchen', lotNumber: 'A17' }, 1)).toMatchObject({
    areasTreated: 'Kitchen',
    lotNumber: null,
  });
});

import { scaleInteger } from './cost';
import { UNITS, type Unit } from './quantity';

// Sizes are integers, in 10^-10 ml or g, so the US customary definitions are exact.
const UNIT_DEFINITIONS: Record<Unit, { dimension: 'volume' | 'mass' | 'count'; size: number }> = {
  ml: { dimension: 'volume', size: 1e10 },
  L: { dimension: 'volume', size: 1e13 },
  flOz: { dimension: 'volume', size: 295_735_295_625 },
  gal: { dimension: 'volume', size: 295_735_295_625 * 128 },
  g: { dimension: 'mass', size: 1e10 },
  kg: { dimension: 'mass', size: 1e13 },
  oz: { dimension: 'mass', size: 283_495_231_250 },
  lb: { dimension: 'mass', size: 283_495_231_250 * 16 },
  unit: { dimension: 'count', size: 1 },
};

const US_UNITS: readonly Unit[] = ['flOz', 'gal', 'oz', 'lb'];
const SMALLER_UNITS: Partial<Record<Unit, Unit>> = { L: 'ml', kg: 'g', gal: 'flOz', lb: 'oz' };

/** The units in which a finished mix is measured. */
export const MIX_VOLUME_UNITS: readonly Unit[] = ['L', 'gal'];

/** Labels give a rate in the small unit, as in ml per L, even if the stock is in the large one. */
export function getDefaultMixUnits(stockUnit: Unit): { mixRateUnit: Unit; mixVolumeUnit: Unit } {
  return {
    mixRateUnit: SMALLER_UNITS[stockUnit] ?? stockUnit,
    mixVolumeUnit: US_UNITS.includes(stockUnit) ? 'gal' : 'L',
  };
}

export function areUnitsCompatible(first: Unit, second: Unit): boolean {
  return UNIT_DEFINITIONS[first].dimension === UNIT_DEFINITIONS[second].dimension;
}

export function listCompatibleUnits(unit: Unit): Unit[] {
  return UNITS.filter((candidate) => areUnitsCompatible(candidate, unit));
}

export function convertQuantity(quantityMicro: number, from: Unit, to: Unit): number {
  if (!areUnitsCompatible(from, to)) throw new Error(`cannot convert ${from} to ${to}`);
  return scaleInteger(quantityMicro, UNIT_DEFINITIONS[from].size, UNIT_DEFINITIONS[to].size);
}

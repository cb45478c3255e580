import type { ListQuery } from '../components/PagedList';
import {
  findChemicalDetails,
  listChemicals,
  sumInventoryValue,
  type ChemicalDetails,
  type ValuedChemical,
} from '../storage/chemicals';
import { hasRow } from '../storage/rows';
import { chemicals, type ChemicalUsage } from '../storage/schema';
import { listStockLog, type StockLogCursor, type StockLogEntry } from '../storage/stockLog';
import { findLastUsage } from '../storage/usages';
import {
  useDatabaseQuery,
  useDatabaseReader,
  useFormQuery,
  usePagedQuery,
  type Query,
} from './useDatabaseQuery';

export function useHasChemicals(): Query<boolean> {
  return useDatabaseQuery(['chemicals', 'any'], (db) => hasRow(db, chemicals));
}

export function useChemicalList(query = ''): Query<ValuedChemical[]> {
  return useDatabaseQuery(['chemicals', 'list', query], (db) => listChemicals(db, query), {
    keepsPreviousData: true,
  });
}

export function useInventoryValue(): Query<number> {
  return useDatabaseQuery(['chemicals', 'value'], sumInventoryValue);
}

export function useChemicalDetails(chemicalId: string): Query<ChemicalDetails | null> {
  return useDatabaseQuery(['chemicals', 'details', chemicalId], (db) =>
    findChemicalDetails(db, chemicalId),
  );
}

export function useChemicalToEdit(chemicalId: string): Query<ChemicalDetails | null> {
  return useFormQuery(['chemical', chemicalId], (db) => findChemicalDetails(db, chemicalId));
}

export function useStockLog(chemicalId: string): ListQuery<StockLogEntry> {
  return usePagedQuery(['chemicals', 'log', chemicalId], (db, cursor: StockLogCursor | null) =>
    listStockLog(db, chemicalId, cursor),
  );
}

export function useLastUsageFinder(): (chemicalId: string) => Promise<ChemicalUsage | null> {
  return useDatabaseReader(findLastUsage);
}

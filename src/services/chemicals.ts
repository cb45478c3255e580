import type { ChemicalInput } from '../domain/chemical';
import { AppError } from '../domain/errors';
import { normalizeSearchText } from '../domain/search';
import { hasChemicalUsages } from '../storage/chemicals';
import type { Db } from '../storage/database';
import { deleteRow, getRow, insertRow, updateRow } from '../storage/rows';
import { chemicals, type Chemical } from '../storage/schema';
import { commitChange, type ServiceContext } from './context';
import { applyCountedStock, commitStockChange } from './stock';

/** Inserts a chemical and records its opening stock as a manual adjustment. */
export async function insertChemical(
  context: ServiceContext,
  db: Db,
  input: ChemicalInput & { isSample?: boolean },
): Promise<Chemical> {
  const id = context.createId();
  await insertRow(db, chemicals, {
    ...input,
    id,
    stockMicro: 0,
    fullStockMicro: 0,
    searchText: normalizeSearchText(input.name),
  });
  await applyCountedStock(context, db, id, input.stockMicro);
  return getRow(db, chemicals, id);
}

export function createChemical(context: ServiceContext, input: ChemicalInput): Promise<Chemical> {
  return commitChange(context, (db) => insertChemical(context, db, input));
}

export function updateChemical(
  context: ServiceContext,
  chemicalId: string,
  { stockMicro, ...fields }: ChemicalInput,
): Promise<void> {
  return commitStockChange(context, async (db) => {
    const { unit } = await getRow(db, chemicals, chemicalId);
    if (fields.unit !== unit && (await hasChemicalUsages(db, chemicalId))) {
      throw new AppError('unitLocked', `chemical ${chemicalId} has usages in ${unit}`);
    }
    await updateRow(db, chemicals, chemicalId, {
      ...fields,
      isSample: false,
      searchText: normalizeSearchText(fields.name),
    });
    await applyCountedStock(context, db, chemicalId, stockMicro);
  });
}

export function setChemicalArchived(
  context: ServiceContext,
  chemicalId: string,
  archived: boolean,
): Promise<void> {
  return commitChange(context, (db) => updateRow(db, chemicals, chemicalId, { archived }));
}

export function deleteChemical(context: ServiceContext, chemicalId: string): Promise<void> {
  return commitChange(context, async (db) => {
    if (await hasChemicalUsages(db, chemicalId)) {
      throw new AppError('chemicalInUse', `chemical ${chemicalId} is referenced by usages`);
    }
    await deleteRow(db, chemicals, chemicalId);
  });
}

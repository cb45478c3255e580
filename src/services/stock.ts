import type { AdjustmentReason } from '../domain/enums';
import { createFormatter } from '../i18n/formatter';
import { listLowChemicals } from '../storage/chemicals';
import type { Db } from '../storage/database';
import { getRow, insertRow, updateRow } from '../storage/rows';
import { chemicals, stockAdjustments, type Chemical } from '../storage/schema';
import { getSettings } from '../storage/settings';
import { commitChange, getTimestamp, type ServiceContext } from './context';
import { getFormatOptions } from './formatting';

interface StockChange {
  chemicalId: string;
  deltaMicro: number;
  reason: AdjustmentReason;
}

/** The only writer of `stockMicro`, which keeps it equal to the sum of the adjustments. */
export async function applyStockChange(
  context: ServiceContext,
  db: Db,
  change: StockChange,
): Promise<void> {
  if (change.deltaMicro === 0) return;
  const chemical = await getRow(db, chemicals, change.chemicalId);
  const stockMicro = chemical.stockMicro + change.deltaMicro;
  const fullStockMicro =
    change.reason === 'restock' ? stockMicro : Math.max(chemical.fullStockMicro, stockMicro);
  await insertRow(db, stockAdjustments, {
    ...change,
    id: context.createId(),
    at: getTimestamp(context),
  });
  await updateRow(db, chemicals, chemical.id, { stockMicro, fullStockMicro });
}

export async function applyCountedStock(
  context: ServiceContext,
  db: Db,
  chemicalId: string,
  countedMicro: number,
): Promise<void> {
  const { stockMicro } = await getRow(db, chemicals, chemicalId);
  await applyStockChange(context, db, {
    chemicalId,
    deltaMicro: countedMicro - stockMicro,
    reason: 'manual',
  });
}

async function sendLowStockAlert(context: ServiceContext, chemical: Chemical): Promise<void> {
  const { t } = context.i18n;
  const settings = await context.database.runQuery(getSettings);
  const { formatQuantity } = createFormatter(getFormatOptions(context, settings), t);
  const alert = {
    title: t('inventory.alert.title', { name: chemical.name }),
    body: t('inventory.alert.body', { stock: formatQuantity(chemical.stockMicro, chemical.unit) }),
    channelName: t('inventory.lowStock'),
  };
  // The change is committed, so a permission prompt must not delay it nor a failure undo it.
  context.notifier.notifyLowStock(alert).catch(console.warn);
}

/** Like `commitChange`, then notifies once for each chemical that the change made low. */
export async function commitStockChange(
  context: ServiceContext,
  write: (db: Db) => Promise<void>,
): Promise<void> {
  const newlyLowChemicals = await commitChange(context, async (db) => {
    const alreadyLowIds = new Set((await listLowChemicals(db)).map((chemical) => chemical.id));
    await write(db);
    return (await listLowChemicals(db)).filter((chemical) => !alreadyLowIds.has(chemical.id));
  });
  for (const chemical of newlyLowChemicals) await sendLowStockAlert(context, chemical);
}

export function restockChemical(
  context: ServiceContext,
  chemicalId: string,
  addedMicro: number,
): Promise<void> {
  return commitChange(context, (db) =>
    applyStockChange(context, db, { chemicalId, deltaMicro: addedMicro, reason: 'restock' }),
  );
}

export function adjustStock(
  context: ServiceContext,
  chemicalId: string,
  countedMicro: number,
): Promise<void> {
  return commitStockChange(context, (db) =>
    applyCountedStock(context, db, chemicalId, countedMicro),
  );
}

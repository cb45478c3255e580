import { requireRecord } from '../../domain/errors';
import { MINOR_PER_MAJOR } from '../../domain/money';
import { toMicro } from '../../domain/quantity';
import { getDefaultMixUnits } from '../../domain/units';
import { insertRow } from '../../storage/rows';
import { hasSampleRows } from '../../storage/sample';
import { clients, expenses, type Client } from '../../storage/schema';
import { getSettings } from '../../storage/settings';
import { insertChemical } from '../chemicals';
import { buildClientRow } from '../clients';
import type { ServiceContext } from '../context';
import { insertSampleJob } from './insertSampleJob';
import {
  PRICE_FACTORS,
  SAMPLE_CHEMICAL_KEYS,
  SAMPLE_CHEMICALS,
  SAMPLE_CLIENT_KEYS,
  SAMPLE_EXPENSES,
  SAMPLE_JOBS,
  type SampleChemicalKey,
  type SampleClientKey,
} from './sampleBusiness';
import { backdateContext, getSampleDate, resolveLookupId, type SampleScope } from './sampleScope';

const OPENING_DAY = -280;

async function insertSampleClients(scope: SampleScope): Promise<Map<SampleClientKey, Client>> {
  const context = backdateContext(scope, OPENING_DAY, '09:00');
  const { t } = context.i18n;
  const clientsByKey = new Map<SampleClientKey, Client>();
  for (const [index, key] of SAMPLE_CLIENT_KEYS.entries()) {
    const client = buildClientRow(context, {
      name: t(`sample.clients.${key}.name`),
      address: t(`sample.clients.${key}.address`),
      notes: key === 'ana' || key === 'storage' ? t(`sample.clients.${key}.notes`) : null,
      phone: `(555) 010-014${index}`,
      email: `${key}@example.com`,
    });
    await insertRow(scope.db, clients, { ...client, isSample: true });
    clientsByKey.set(key, client);
  }
  return clientsByKey;
}

async function insertSampleChemicals(scope: SampleScope): Promise<Map<SampleChemicalKey, string>> {
  const context = backdateContext(scope, OPENING_DAY, '09:00');
  const { t } = context.i18n;
  const idsByKey = new Map<SampleChemicalKey, string>();
  for (const [index, key] of SAMPLE_CHEMICAL_KEYS.entries()) {
    const { unit, stock, threshold, packPrice, packSize, concentration, method } =
      SAMPLE_CHEMICALS[key];
    const isSpray = method === 'spray';
    const { id } = await insertChemical(context, scope.db, {
      name: t(`sample.chemicals.${key}.name`),
      unit,
      stockMicro: toMicro(stock),
      lowThresholdMicro: toMicro(threshold),
      costMinor: scope.toMinor(packPrice),
      costQuantityMicro: toMicro(packSize),
      registrationNumber: `00000-10${index}`,
      activeIngredient: t(`sample.chemicals.${key}.activeIngredient`),
      concentration,
      precautions: t(isSpray ? 'sample.sprayPrecautions' : 'sample.generalPrecautions'),
      reentryTime: isSpray ? t('sample.reentryTime') : null,
      defaultMethod: method,
      mixRateMicro: null,
      ...getDefaultMixUnits(unit),
      isSample: true,
    });
    idsByKey.set(key, id);
  }
  return idsByKey;
}

async function insertSampleExpenses(scope: SampleScope): Promise<void> {
  for (const { day, category, amount } of SAMPLE_EXPENSES) {
    await insertRow(scope.db, expenses, {
      id: scope.context.createId(),
      date: getSampleDate(scope, day),
      categoryId: await resolveLookupId(scope, 'expenseCategory', category),
      amountMinor: scope.toMinor(amount),
      isSample: true,
    });
  }
}

/** Returns false, and adds nothing, if sample data is already present. It never writes settings. */
export function generateSampleData(context: ServiceContext): Promise<boolean> {
  return context.database.runTransaction(async (db) => {
    if (await hasSampleRows(db)) return false;
    const { currencyCode } = await getSettings(db);
    const priceFactor = PRICE_FACTORS[currencyCode ?? ''] ?? 1;
    const scope: SampleScope = {
      context,
      db,
      toMinor: (price) => price * priceFactor * MINOR_PER_MAJOR,
    };

    const clientsByKey = await insertSampleClients(scope);
    const chemicalIds = await insertSampleChemicals(scope);
    for (const job of SAMPLE_JOBS) {
      const client = requireRecord(clientsByKey.get(job.client), `sample client ${job.client}`);
      await insertSampleJob(scope, job, client, chemicalIds);
    }
    await insertSampleExpenses(scope);
    return true;
  });
}

import { toLocalDateTime } from '../../domain/dates';
import { requireRecord } from '../../domain/errors';
import { toMicro } from '../../domain/quantity';
import { upsertObservations } from '../../storage/jobRecords';
import { insertRow, updateRow } from '../../storage/rows';
import { jobs, jobSignatures, type Client, type Job } from '../../storage/schema';
import type { ServiceContext } from '../context';
import { insertPendingJob } from '../jobRows';
import { applyCompletion, applyStart } from '../jobStatus';
import { insertPayment } from '../payments';
import { startSeries } from '../series';
import { insertUsage } from '../usages';
import {
  SAMPLE_CHEMICAL_KEYS,
  SAMPLE_CHEMICALS,
  SAMPLE_SIGNATURE_PATH,
  type SampleChemicalKey,
  type SampleJob,
} from './sampleBusiness';
import { backdateContext, getSampleDate, resolveLookupId, type SampleScope } from './sampleScope';

const VISIT_DURATION_MINUTES = 50;

async function insertSignedReport(
  scope: SampleScope,
  context: ServiceContext,
  jobId: string,
): Promise<void> {
  const { t } = context.i18n;
  await upsertObservations(scope.db, {
    jobId,
    areaSize: '140 m²',
    temperature: '21 °C',
    wind: null,
    findings: t('sample.findings'),
    recommendations: t('sample.recommendations'),
  });
  await insertRow(scope.db, jobSignatures, {
    jobId,
    signerName: t('sample.signerName'),
    signedAt: toLocalDateTime(context.clock.getNow()),
    pathData: SAMPLE_SIGNATURE_PATH,
  });
}

async function startSampleJob(
  scope: SampleScope,
  sample: SampleJob,
  job: Job,
  chemicalIds: ReadonlyMap<SampleChemicalKey, string>,
): Promise<void> {
  const context = backdateContext(scope, sample.day, sample.time);
  await applyStart(context, scope.db, job.id);
  for (const key of SAMPLE_CHEMICAL_KEYS) {
    const quantity = sample.usages?.[key];
    if (quantity === undefined) continue;
    const { unit, method } = SAMPLE_CHEMICALS[key];
    await insertUsage(context, scope.db, job, {
      chemicalId: requireRecord(chemicalIds.get(key), `sample chemical ${key}`),
      enteredMicro: toMicro(quantity),
      enteredUnit: unit,
      method,
      areasTreated: context.i18n.t(`sample.chemicals.${key}.areas`),
      mixRateMicro: null,
      mixRateUnit: null,
      targetPestTypeId: null,
      lotNumber: null,
    });
  }
}

async function completeSampleJob(scope: SampleScope, sample: SampleJob, job: Job): Promise<void> {
  const context = backdateContext(scope, sample.day, sample.time, VISIT_DURATION_MINUTES);
  const amountMinor = scope.toMinor(sample.paid ?? sample.price);
  await applyCompletion(context, scope.db, job.id);
  if (amountMinor > 0) {
    await insertPayment(context, scope.db, job.id, {
      amountMinor,
      date: job.scheduledDate,
      method: 'card',
    });
  }
  if (sample.isSigned) await insertSignedReport(scope, context, job.id);
}

/** Books a job and takes it to its status through the same steps as a user would. */
export async function insertSampleJob(
  scope: SampleScope,
  sample: SampleJob,
  client: Client,
  chemicalIds: ReadonlyMap<SampleChemicalKey, string>,
): Promise<void> {
  const { context, db } = scope;
  const { status, repeatMonths } = sample;
  const job = await insertPendingJob(context, db, {
    clientId: client.id,
    location: client.address,
    pestTypeId: await resolveLookupId(scope, 'pestType', sample.pest),
    serviceTypeId: await resolveLookupId(scope, 'serviceType', sample.service),
    scheduledDate: getSampleDate(scope, sample.day),
    scheduledTime: sample.time,
    priceMinor: scope.toMinor(sample.price),
    notes: null,
    isSample: true,
  });

  if (repeatMonths) {
    await startSeries(context, db, job, { intervalCount: repeatMonths, intervalUnit: 'month' });
  }
  if (status === 'cancelled') await updateRow(db, jobs, job.id, { status });
  if (status === 'in_progress' || status === 'completed') {
    await startSampleJob(scope, sample, job, chemicalIds);
  }
  if (status === 'completed') await completeSampleJob(scope, sample, job);
}

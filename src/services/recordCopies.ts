// A completed job keeps its own copy of details that can later be edited elsewhere.
import { BUSINESS_FIELDS } from '../domain/business';
import { LABEL_FIELDS, type LabelField } from '../domain/chemical';
import { buildObject } from '../domain/collections';
import type { Db } from '../storage/database';
import { findJobRecord, updateJobRecord } from '../storage/jobRecords';
import { getRow, insertRow, updateRow } from '../storage/rows';
import {
  chemicalUsages,
  clients,
  jobRecords,
  type Chemical,
  type ChemicalUsage,
  type Client,
  type Job,
  type JobRecord,
} from '../storage/schema';
import { getSettings, updateSettingsRow } from '../storage/settings';
import { listJobUsages } from '../storage/usages';

export function copyProductDetails(
  chemical: Chemical,
): Pick<ChemicalUsage, 'productName' | LabelField> {
  return { productName: chemical.name, ...buildObject(LABEL_FIELDS, (field) => chemical[field]) };
}

export function copyClientDetails(
  client: Client,
): Pick<JobRecord, 'clientName' | 'clientPhone' | 'clientAddress'> {
  return { clientName: client.name, clientPhone: client.phone, clientAddress: client.address };
}

async function issueReportNumber(db: Db): Promise<number> {
  const lastReportNumber = (await getSettings(db)).lastReportNumber + 1;
  await updateSettingsRow(db, { lastReportNumber });
  return lastReportNumber;
}

/** Takes the copies that `job` lacks. Those from an earlier completion stay as they are. */
export async function takeRecordCopies(db: Db, job: Job): Promise<void> {
  for (const usage of await listJobUsages(db, job.id)) {
    if (usage.productName === null) {
      await updateRow(db, chemicalUsages, usage.id, copyProductDetails(usage.chemical));
    }
  }
  if (await findJobRecord(db, job.id)) return;

  const settings = await getSettings(db);
  await insertRow(db, jobRecords, {
    jobId: job.id,
    reportNumber: job.isSample ? null : await issueReportNumber(db),
    ...copyClientDetails(await getRow(db, clients, job.clientId)),
    ...buildObject(BUSINESS_FIELDS, (field) => settings[field]),
  });
}

/** Follows a saved job form: another client replaces the client's part, and a former sample gets a number. */
export async function reviseJobRecord(db: Db, job: Job, newClientId: string): Promise<void> {
  const record = await findJobRecord(db, job.id);
  if (!record) return;
  if (newClientId !== job.clientId) {
    await updateJobRecord(db, job.id, copyClientDetails(await getRow(db, clients, newClientId)));
  }
  if (record.reportNumber === null) {
    await updateJobRecord(db, job.id, { reportNumber: await issueReportNumber(db) });
  }
}

import { BUSINESS_FIELDS, type BusinessField } from '../domain/business';
import { LABEL_FIELDS, type LabelField } from '../domain/chemical';
import { AppError, requireRecord } from '../domain/errors';
import { buildObject } from '../domain/collections';
import { OBSERVATION_FIELDS, type SiteRecordInput } from '../domain/siteRecord';
import { findJobDetails, type JobDetails } from '../storage/jobDetails';
import { updateJobRecord, upsertObservations } from '../storage/jobRecords';
import { updateRow } from '../storage/rows';
import { chemicalUsages, jobs, type JobRecord, type Settings } from '../storage/schema';
import { getSettings } from '../storage/settings';
import { deleteSignature } from '../storage/signatures';
import { commitChange, getTimestamp, type ServiceContext } from './context';
import { copyClientDetails } from './recordCopies';

const CLIENT_COPY_FIELDS = ['clientPhone', 'clientAddress'] as const;
const JOB_FIELDS = ['location', 'startedAt', 'finishedAt'] as const;
const APPLICATION_FIELDS = ['method', 'areasTreated', 'lotNumber'] as const;

type RecordField =
  | BusinessField
  | LabelField
  | (
      | typeof CLIENT_COPY_FIELDS
      | typeof JOB_FIELDS
      | typeof OBSERVATION_FIELDS
      | typeof APPLICATION_FIELDS
    )[number];

export interface EmptyRecordFields {
  business: RecordField[];
  visit: RecordField[];
  products: { name: string; fields: RecordField[] }[];
  totalCount: number;
  /** How many of them `fillEmptyRecordFields` would fill. */
  fillableCount: number;
}

export function saveSiteRecord(
  context: ServiceContext,
  jobId: string,
  { startedAt, finishedAt, observations }: SiteRecordInput,
): Promise<void> {
  return commitChange(context, async (db) => {
    if (startedAt && finishedAt && finishedAt < startedAt) {
      throw new AppError(
        'finishBeforeStart',
        `finishedAt ${finishedAt} is before startedAt ${startedAt}`,
      );
    }
    await updateRow(db, jobs, jobId, { startedAt, finishedAt, updatedAt: getTimestamp(context) });
    await upsertObservations(db, { jobId, ...observations });
    await deleteSignature(db, jobId);
  });
}

function listEmptyFields<Field extends string>(
  fields: readonly Field[],
  values: Record<Field, unknown> | null,
): Field[] {
  return fields.filter((field) => !values?.[field]);
}

export function listEmptyRecordFields(
  { job, client, observations, usages }: JobDetails,
  record: JobRecord,
  settings: Settings,
): EmptyRecordFields {
  const business = listEmptyFields(BUSINESS_FIELDS, record);
  const clientFields = listEmptyFields(CLIENT_COPY_FIELDS, record);
  const visit = [
    ...clientFields,
    ...listEmptyFields(JOB_FIELDS, job),
    ...listEmptyFields(OBSERVATION_FIELDS, observations),
  ];
  const products = usages.map((usage) => ({
    name: usage.productName ?? usage.chemical.name,
    fields: listEmptyFields([...LABEL_FIELDS, ...APPLICATION_FIELDS], usage),
  }));
  const fillableFields = [
    ...business.filter((field) => settings[field]),
    ...clientFields.filter((field) => copyClientDetails(client)[field]),
    ...usages.flatMap((usage) =>
      listEmptyFields(LABEL_FIELDS, usage).filter((field) => usage.chemical[field]),
    ),
  ];
  const totalCount =
    business.length + visit.length + products.flatMap(({ fields }) => fields).length;
  return { business, visit, products, totalCount, fillableCount: fillableFields.length };
}

/** Copies the current details into the empty fields of a job's record. Filled ones stay. */
export function fillEmptyRecordFields(context: ServiceContext, jobId: string): Promise<void> {
  return commitChange(context, async (db) => {
    const details = requireRecord(await findJobDetails(db, jobId), `job ${jobId}`);
    const record = requireRecord(details.record, `record of job ${jobId}`);
    const current = { ...(await getSettings(db)), ...copyClientDetails(details.client) };

    await updateJobRecord(
      db,
      jobId,
      buildObject(
        [...BUSINESS_FIELDS, ...CLIENT_COPY_FIELDS],
        (field) => record[field] ?? current[field],
      ),
    );
    for (const usage of details.usages) {
      await updateRow(
        db,
        chemicalUsages,
        usage.id,
        buildObject(LABEL_FIELDS, (field) => usage[field] ?? usage.chemical[field]),
      );
    }
    await deleteSignature(db, jobId);
  });
}

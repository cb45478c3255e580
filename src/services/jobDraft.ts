import { addToDate, type LocalDate } from '../domain/dates';
import type { JobInput } from '../domain/job';
import type { BuiltInKey } from '../domain/lookups';
import type { Db } from '../storage/database';
import { findLastEnteredJob } from '../storage/jobs';
import { listLookups } from '../storage/lookups';
import { findRow } from '../storage/rows';
import { clients, jobs } from '../storage/schema';

const FOLLOW_UP_DELAY_DAYS = 14;

export interface JobDraftSource {
  clientId?: string;
  date?: LocalDate;
  /** The ID of the completed job that the new one follows up. */
  followUpOf?: string;
}

export type JobDraft = Partial<JobInput> & Pick<JobInput, 'scheduledDate'>;

/** Returns the values that the form for a new job starts with. */
export async function loadJobDraft(
  db: Db,
  source: JobDraftSource,
  today: LocalDate,
): Promise<JobDraft> {
  const activeLookups = (await listLookups(db)).filter((lookup) => !lookup.archived);
  const keepIfActive = (id: string | undefined): string | undefined =>
    activeLookups.find((lookup) => lookup.id === id)?.id;
  const findBuiltInId = (key: BuiltInKey): string | undefined =>
    activeLookups.find((lookup) => lookup.builtInKey === key)?.id;

  const followedJob = source.followUpOf ? await findRow(db, jobs, source.followUpOf) : null;
  if (followedJob) {
    return {
      clientId: followedJob.clientId,
      location: followedJob.location,
      pestTypeId: keepIfActive(followedJob.pestTypeId),
      serviceTypeId: findBuiltInId('followUp') ?? keepIfActive(followedJob.serviceTypeId),
      scheduledDate: addToDate(today, FOLLOW_UP_DELAY_DAYS, 'day'),
      scheduledTime: followedJob.scheduledTime,
      priceMinor: followedJob.priceMinor,
    };
  }

  const client = source.clientId ? await findRow(db, clients, source.clientId) : null;
  const lastJob = await findLastEnteredJob(db);
  return {
    clientId: client?.id,
    location: client?.address,
    pestTypeId: keepIfActive(lastJob?.pestTypeId) ?? findBuiltInId('generalPests'),
    serviceTypeId: keepIfActive(lastJob?.serviceTypeId) ?? findBuiltInId('initialTreatment'),
    scheduledDate: source.date ?? today,
  };
}

import { and, desc, eq, exists, sql } from 'drizzle-orm';
import type { Db } from './database';
import { isOtherCompletedVisit, LATEST_VISIT_FIRST } from './jobs';
import {
  chemicals,
  chemicalUsages,
  jobs,
  type Chemical,
  type ChemicalUsage,
  type Job,
} from './schema';

export interface UsageWithChemical extends ChemicalUsage {
  chemical: Chemical;
}

/** Lists a job's usages in the order in which they were added. */
export async function listJobUsages(db: Db, jobId: string): Promise<UsageWithChemical[]> {
  const rows = await db
    .select({ usage: chemicalUsages, chemical: chemicals })
    .from(chemicalUsages)
    .innerJoin(chemicals, eq(chemicals.id, chemicalUsages.chemicalId))
    .where(eq(chemicalUsages.jobId, jobId))
    .orderBy(sql`${chemicalUsages}.rowid`);
  return rows.map(({ usage, chemical }) => ({ ...usage, chemical }));
}

/** Lists what the latest completed visit with usages applied, without archived chemicals. */
export async function listLastVisitUsages(db: Db, job: Job): Promise<UsageWithChemical[]> {
  const hasUsages = exists(
    db.select().from(chemicalUsages).where(eq(chemicalUsages.jobId, jobs.id)),
  );
  const [lastVisit] = await db
    .select({ id: jobs.id })
    .from(jobs)
    .where(and(isOtherCompletedVisit(job), hasUsages))
    .orderBy(...LATEST_VISIT_FIRST)
    .limit(1);
  const usages = lastVisit ? await listJobUsages(db, lastVisit.id) : [];
  return usages.filter((usage) => !usage.chemical.archived);
}

export async function findLastUsage(db: Db, chemicalId: string): Promise<ChemicalUsage | null> {
  const [usage] = await db
    .select()
    .from(chemicalUsages)
    .where(eq(chemicalUsages.chemicalId, chemicalId))
    .orderBy(desc(chemicalUsages.usedAt))
    .limit(1);
  return usage ?? null;
}

import { toLocalDateTime } from '../domain/dates';
import type { SignatureInput } from '../domain/signature';
import { insertRow } from '../storage/rows';
import { jobSignatures } from '../storage/schema';
import { deleteSignature } from '../storage/signatures';
import { commitChange, type ServiceContext } from './context';

/** Replaces any earlier signature. */
export function signReport(
  context: ServiceContext,
  jobId: string,
  input: SignatureInput,
): Promise<void> {
  return commitChange(context, async (db) => {
    await deleteSignature(db, jobId);
    await insertRow(db, jobSignatures, {
      ...input,
      jobId,
      signedAt: toLocalDateTime(context.clock.getNow()),
    });
  });
}

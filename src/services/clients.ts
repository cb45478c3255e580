import { buildClientSearchColumns, type ClientInput } from '../domain/client';
import { AppError } from '../domain/errors';
import { hasClientJobs } from '../storage/clients';
import { deleteRow, insertRow, updateRow } from '../storage/rows';
import { clients, type Client } from '../storage/schema';
import { commitChange, getTimestamp, type ServiceContext } from './context';

export function buildClientRow(context: ServiceContext, input: ClientInput): Client {
  const timestamp = getTimestamp(context);
  return {
    ...input,
    ...buildClientSearchColumns(input),
    id: context.createId(),
    isSample: false,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

export async function createClient(context: ServiceContext, input: ClientInput): Promise<Client> {
  const client = buildClientRow(context, input);
  await commitChange(context, (db) => insertRow(db, clients, client));
  return client;
}

/** Saving a sample client makes it the user's own. */
export function updateClient(
  context: ServiceContext,
  clientId: string,
  input: ClientInput,
): Promise<void> {
  return commitChange(context, (db) =>
    updateRow(db, clients, clientId, {
      ...input,
      ...buildClientSearchColumns(input),
      isSample: false,
      updatedAt: getTimestamp(context),
    }),
  );
}

export function deleteClient(context: ServiceContext, clientId: string): Promise<void> {
  return commitChange(context, async (db) => {
    if (await hasClientJobs(db, clientId)) {
      throw new AppError('clientHasJobs', `client ${clientId} is referenced by jobs`);
    }
    await deleteRow(db, clients, clientId);
  });
}

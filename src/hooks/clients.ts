import type { ListQuery } from '../components/PagedList';
import { listJobsByClient } from '../storage/clientHistory';
import {
  getClientTotals,
  listClients,
  type ClientCursor,
  type ClientFilter,
  type ClientSummary,
  type ClientTotals,
} from '../storage/clients';
import { findRow, hasRow } from '../storage/rows';
import { clients, type Client, type Job } from '../storage/schema';
import { useDatabaseQuery, useFormQuery, usePagedQuery, type Query } from './useDatabaseQuery';

export function useHasClients(): Query<boolean> {
  return useDatabaseQuery(['clients', 'any'], (db) => hasRow(db, clients));
}

export function useClientList(filter: ClientFilter): ListQuery<ClientSummary> {
  return usePagedQuery(['clients', 'list', filter], (db, cursor: ClientCursor | null) =>
    listClients(db, filter, cursor),
  );
}

export function useClient(clientId: string | null): Query<Client | null> {
  return useDatabaseQuery(
    ['clients', 'row', clientId],
    async (db) => (clientId === null ? null : findRow(db, clients, clientId)),
    { keepsPreviousData: true },
  );
}

export function useClientToEdit(clientId: string): Query<Client | null> {
  return useFormQuery(['client', clientId], (db) => findRow(db, clients, clientId));
}

export function useClientTotals(clientId: string): Query<ClientTotals> {
  return useDatabaseQuery(['clients', 'totals', clientId], (db) => getClientTotals(db, clientId));
}

export function useClientJobs(clientId: string): ListQuery<Job> {
  return usePagedQuery(['clients', 'jobs', clientId], (db, cursor: string | null) =>
    listJobsByClient(db, clientId, cursor),
  );
}

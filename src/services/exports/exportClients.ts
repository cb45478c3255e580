import type { SharedDocument } from '../../device/DocumentExchange';
import type { ClientInput } from '../../domain/client';
import { CLIENT_FIELDS } from '../../domain/clientImport/roles';
import { getClientColumnLabel } from '../../i18n/clientColumnLabels';
import { listClientExportRows } from '../../storage/clientContacts';
import { getToday, type ServiceContext } from '../context';
import type { Task } from '../task';
import { buildCsvDocument } from './buildCsvDocument';

export async function exportClients(context: ServiceContext, task: Task): Promise<SharedDocument> {
  const rows = await context.database.runQuery(listClientExportRows);
  const columns = CLIENT_FIELDS.map((field) => ({
    header: getClientColumnLabel(field, context.i18n.t),
    getCell: (client: ClientInput) => client[field],
  }));
  return buildCsvDocument(
    context,
    { fileName: `clients-${getToday(context)}.csv`, columns, rows },
    task,
  );
}

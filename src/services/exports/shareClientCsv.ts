import { CLIENT_FIELDS } from '../../domain/clientImport/roles';
import { encodeCsv } from '../../domain/csv';
import { getClientColumnLabel } from '../../i18n/clientColumnLabels';
import { listClientExportRows } from '../../storage/clientContacts';
import { loadAppSnapshot } from '../appSnapshot';
import { getToday, type ServiceContext } from '../context';

export async function shareClientCsv(context: ServiceContext): Promise<void> {
  const { formatOptions } = await loadAppSnapshot(context);
  const clients = await context.database.runQuery(listClientExportRows);
  const header = CLIENT_FIELDS.map((field) => getClientColumnLabel(field, context.i18n.t));
  const rows = clients.map((client) => CLIENT_FIELDS.map((field) => client[field]));
  await context.documentExchange.shareDocument({
    fileName: `clients-${getToday(context)}.csv`,
    mimeType: 'text/csv',
    bytes: encodeCsv([header, ...rows], formatOptions.locale),
  });
}

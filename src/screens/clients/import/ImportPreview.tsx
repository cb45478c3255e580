import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/Badge';
import { Banner } from '../../../components/Banner';
import { Surface } from '../../../components/Card';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Screen, ScrollBody } from '../../../components/Screen';
import type { ImportColumn } from '../../../domain/clientImport/columns';
import { listNewClients } from '../../../domain/clientImport/plan';
import { isRoleOfField } from '../../../domain/clientImport/roles';
import { joinDetails } from '../../../i18n/joinDetails';
import { ColumnsSheet, ColumnsSummary } from './Columns';
import { PlannedRowList } from './PlannedRowList';
import type { Preview } from './useClientImport';

interface ImportPreviewProps {
  preview: Preview;
  onChooseFile: () => Promise<void>;
  onChangeColumns: (columns: ImportColumn[]) => Promise<void>;
  onImport: () => Promise<void>;
}

function FileCard({ preview: { fileName, table } }: { preview: Preview }): ReactElement {
  const { t } = useTranslation();
  const rowNumber = table.headerRowNumber;
  return (
    <Surface>
      <ListRow
        leading={<IconTile icon="document-text-outline" tone="primary" size={40} />}
        title={fileName}
        subtitle={joinDetails(
          t('clientCsv.rowCount', { count: table.rows.length }),
          rowNumber === null ? null : t('clientCsv.headerRow', { rowNumber }),
        )}
      />
    </Surface>
  );
}

export function ImportPreview({
  preview,
  onChooseFile,
  onChangeColumns,
  onImport,
}: ImportPreviewProps): ReactElement {
  const { t } = useTranslation();
  const [isEditingColumns, setIsEditingColumns] = useState(false);
  const { table, plan } = preview;
  const newClientCount = useMemo(() => listNewClients(plan).length, [plan]);
  const hasNameColumn = table.columns.some(({ role }) => isRoleOfField(role, 'name'));
  const editColumns = (): void => setIsEditingColumns(true);

  function renderNextStep(): ReactElement {
    if (!hasNameColumn) return <Button label={t('clientCsv.editColumns')} onPress={editColumns} />;
    if (newClientCount === 0) {
      return <Button label={t('clientCsv.chooseAnotherFile')} onPress={onChooseFile} />;
    }
    return <Button label={t('clientCsv.confirm', { count: newClientCount })} onPress={onImport} />;
  }

  const summary = (
    <>
      <FileCard preview={preview} />
      {!hasNameColumn && <Banner tone="warning" message={t('clientCsv.noNameColumn')} />}
      {hasNameColumn && newClientCount === 0 && (
        <Banner
          tone="primary"
          icon="information-circle-outline"
          message={t('clientCsv.nothingNew')}
        />
      )}
      <ColumnsSummary table={table} onEdit={editColumns} />
    </>
  );

  return (
    <Screen
      title={t('clientCsv.import')}
      actions={
        <IconButton
          icon="folder-open-outline"
          label={t('clientCsv.chooseFile')}
          onPress={onChooseFile}
        />
      }
      footer={renderNextStep()}
    >
      {hasNameColumn ? (
        <PlannedRowList plan={plan}>{summary}</PlannedRowList>
      ) : (
        <ScrollBody>{summary}</ScrollBody>
      )}
      {isEditingColumns && (
        <ColumnsSheet
          table={table}
          onSave={onChangeColumns}
          onClose={() => setIsEditingColumns(false)}
        />
      )}
    </Screen>
  );
}

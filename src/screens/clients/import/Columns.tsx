// The column mapping: its summary and its editor. Both omit columns that have no values.
import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Button, TextButton } from '../../../components/controls/Button';
import { Touchable } from '../../../components/controls/Touchable';
import { Icon } from '../../../components/Icon';
import { PickerSheet } from '../../../components/overlays/PickerSheet';
import { Sheet } from '../../../components/overlays/Sheet';
import { Section } from '../../../components/SectionHeader';
import { Column, Row, SplitRow } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { readCell } from '../../../domain/clientImport/cells';
import { sortByPreference, type ImportColumn } from '../../../domain/clientImport/columns';
import {
  CLIENT_FIELDS,
  COLUMN_ROLES,
  isRoleOfField,
  type ColumnRole,
} from '../../../domain/clientImport/roles';
import type { ClientTable } from '../../../domain/clientImport/table';
import { getClientColumnLabel } from '../../../i18n/clientColumnLabels';

interface ColumnsSummaryProps {
  table: ClientTable;
  onEdit: () => void;
}

interface ColumnsSheetProps {
  table: ClientTable;
  onSave: (columns: ImportColumn[]) => Promise<void>;
  onClose: () => void;
}

/** The whole fields come before the parts of a name or an address. */
const ROLE_OPTIONS = [null, ...new Set([...CLIENT_FIELDS, ...COLUMN_ROLES])];

const styles = StyleSheet.create({ fieldLabel: { width: '32%' } });

function getColumnTitle({ header, index }: ImportColumn, t: TFunction): string {
  return header || t('clientCsv.columnNumber', { columnNumber: index + 1 });
}

function getRoleLabel(role: ColumnRole | null, t: TFunction): string {
  return role === null ? t('clientCsv.notImported') : getClientColumnLabel(role, t);
}

export function ColumnsSummary({ table, onEdit }: ColumnsSummaryProps): ReactElement {
  const { t } = useTranslation();
  const filledColumns = sortByPreference(table.columns).filter(
    ({ index }) => table.sampleValues[index],
  );
  return (
    <Section
      title={t('clientCsv.columns')}
      action={<TextButton label={t('common.edit')} onPress={onEdit} />}
    >
      <Card>
        {[...CLIENT_FIELDS, null].map((field) => {
          const titles = filledColumns
            .filter(({ role }) => (field === null ? role === null : isRoleOfField(role, field)))
            .map((column) => getColumnTitle(column, t));
          if (titles.length === 0) return null;
          return (
            <Row key={String(field)} accessible align="flex-start">
              <Text variant="secondary" color="textMuted" style={styles.fieldLabel}>
                {getRoleLabel(field, t)}
              </Text>
              <Text
                variant={field === null ? 'secondary' : 'labelStrong'}
                color={field === null ? 'textMuted' : 'text'}
                numberOfLines={2}
                grow
              >
                {titles.join(', ')}
              </Text>
            </Row>
          );
        })}
      </Card>
    </Section>
  );
}

export function ColumnsSheet({ table, onSave, onClose }: ColumnsSheetProps): ReactElement {
  const { t } = useTranslation();
  const [columns, setColumns] = useState(table.columns);
  const [openColumn, setOpenColumn] = useState<ImportColumn | null>(null);

  function changeRole(role: ColumnRole | null): void {
    setColumns(columns.map((column) => (column === openColumn ? { ...column, role } : column)));
  }

  function saveColumns(): Promise<void> {
    onClose();
    return onSave(columns);
  }

  function renderColumn(column: ImportColumn): ReactElement | null {
    const sampleValue = readCell(table.sampleValues, column);
    if (!sampleValue) return null;
    const title = getColumnTitle(column, t);
    const roleLabel = getRoleLabel(column.role, t);
    return (
      <Touchable
        key={column.index}
        aria-label={`${title}, ${roleLabel}, ${sampleValue}`}
        onPress={() => setOpenColumn(column)}
      >
        <Column>
          <SplitRow>
            <Text variant="bodyStrong" numberOfLines={2}>
              {title}
            </Text>
            <Row gap="xs">
              <Text variant="label" color={column.role === null ? 'textMuted' : 'primary'}>
                {roleLabel}
              </Text>
              <Icon name="chevron-down" size={16} />
            </Row>
          </SplitRow>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {sampleValue}
          </Text>
        </Column>
      </Touchable>
    );
  }

  return (
    <>
      <Sheet
        title={t('clientCsv.columns')}
        isDirty={columns.some(({ index, role }) => role !== table.columns[index]?.role)}
        onClose={onClose}
        footer={<Button label={t('common.save')} onPress={saveColumns} />}
      >
        <Text variant="secondary" color="textMuted">
          {t('clientCsv.columnsHint')}
        </Text>
        {columns.map(renderColumn)}
      </Sheet>
      {openColumn && (
        <PickerSheet
          title={getColumnTitle(openColumn, t)}
          options={ROLE_OPTIONS.map((role) => ({ value: role, label: getRoleLabel(role, t) }))}
          value={openColumn.role}
          onSelect={changeRole}
          onClose={() => setOpenColumn(null)}
        />
      )}
    </>
  );
}

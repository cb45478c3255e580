import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, type BadgeStyle } from '../../components/Badge';
import { GroupedList } from '../../components/GroupedList';
import { Button, ButtonRow, TextButton } from '../../components/controls/Button';
import { OverflowMenu } from '../../components/controls/OverflowMenu';
import { ListRow } from '../../components/ListRow';
import { useOverlays } from '../../components/overlays/useOverlays';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Column } from '../../components/Stack';
import { EmptyCard } from '../../components/states/EmptyState';
import { RecordFallbackScreen } from '../../components/states/QueryFallback';
import { toLocalDate } from '../../domain/dates';
import { useChemicalDetails, useStockLog } from '../../hooks/chemicals';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useService } from '../../hooks/useService';
import type { ScreenProps } from '../../navigation/routes';
import { useFormatter } from '../../providers/RuntimeProvider';
import { deleteChemical, setChemicalArchived } from '../../services/chemicals';
import type { ChemicalDetails } from '../../storage/chemicals';
import type { StockLogEntry } from '../../storage/stockLog';
import { ChemicalSummary } from './ChemicalSummary';
import { StockSheet, type StockAction } from './StockSheet';

const LOG_ICONS: Record<StockLogEntry['kind'], BadgeStyle> = {
  usage: { tone: 'primary', icon: 'clipboard-outline' },
  restock: { tone: 'success', icon: 'add' },
  manual: { tone: 'neutral', icon: 'create-outline' },
};

function StockLogRow({
  entry,
  chemical,
}: {
  entry: StockLogEntry;
  chemical: ChemicalDetails;
}): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity, formatShortDate } = useFormatter();
  const navigation = useAppNavigation();
  const { kind, jobId, deltaMicro } = entry;
  return (
    <ListRow
      leading={<IconTile {...LOG_ICONS[kind]} />}
      title={
        entry.clientName ?? t(kind === 'restock' ? 'inventory.restocked' : 'inventory.counted')
      }
      subtitle={formatShortDate(entry.jobDate ?? toLocalDate(entry.loggedAt))}
      value={(deltaMicro > 0 ? '+' : '') + formatQuantity(deltaMicro, chemical.unit)}
      onPress={jobId ? () => navigation.navigate('JobDetail', { jobId }) : undefined}
    />
  );
}

function ChemicalMenu({ chemical }: { chemical: ChemicalDetails }): ReactElement {
  const { t } = useTranslation();
  const { askToDelete } = useOverlays();
  const navigation = useAppNavigation();
  const runSetArchived = useService(setChemicalArchived);
  const runDeleteChemical = useService(deleteChemical);
  const { id, name, archived } = chemical;

  async function confirmDelete(): Promise<void> {
    if (
      !(await askToDelete({
        title: t('common.deleteNamed', { name }),
        message: t('common.cannotUndo'),
      }))
    ) {
      return;
    }
    navigation.goBack();
    await runDeleteChemical(id);
  }

  return (
    <OverflowMenu
      items={[
        {
          icon: 'archive-outline',
          label: t(archived ? 'common.unarchive' : 'common.archive'),
          onPress: () => runSetArchived(id, !archived),
        },
        {
          icon: 'trash-outline',
          label: t('inventory.delete'),
          isHidden: chemical.hasUsages,
          isDestructive: true,
          onPress: confirmDelete,
        },
      ]}
    />
  );
}

export function ChemicalDetailScreen({
  navigation,
  route,
}: ScreenProps<'ChemicalDetail'>): ReactElement {
  const { t } = useTranslation();
  const { chemicalId } = route.params;
  const query = useChemicalDetails(chemicalId);
  const stockLog = useStockLog(chemicalId);
  const [stockAction, setStockAction] = useState<StockAction | null>(null);

  const chemical = query.data;
  if (!chemical) return <RecordFallbackScreen title={t('fields.chemical')} query={query} />;

  return (
    <Screen
      title={t('fields.chemical')}
      actions={
        <>
          <TextButton
            label={t('common.edit')}
            onPress={() => navigation.navigate('EditChemical', { chemicalId })}
          />
          <ChemicalMenu chemical={chemical} />
        </>
      }
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('inventory.adjust.title')}
            onPress={() => setStockAction('adjust')}
          />
          <Button label={t('inventory.restock.title')} onPress={() => setStockAction('restock')} />
        </ButtonRow>
      }
    >
      <GroupedList
        query={stockLog}
        keyExtractor={(entry) => entry.entryId}
        header={
          <Column gap="sm">
            <ChemicalSummary chemical={chemical} />
            <SectionHeader title={t('inventory.log')} />
          </Column>
        }
        emptyState={<EmptyCard message={t('inventory.emptyLog')} />}
        renderRow={(entry) => <StockLogRow entry={entry} chemical={chemical} />}
      />
      {stockAction && (
        <StockSheet action={stockAction} chemical={chemical} onClose={() => setStockAction(null)} />
      )}
    </Screen>
  );
}

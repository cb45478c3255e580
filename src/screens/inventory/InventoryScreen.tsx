import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupedList } from '../../components/GroupedList';
import { Button } from '../../components/controls/Button';
import { Fab } from '../../components/controls/Fab';
import { SearchField } from '../../components/controls/SearchField';
import { ListHeader } from '../../components/PagedList';
import { Screen, ScrollBody } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { EmptyState, NoMatchState } from '../../components/states/EmptyState';
import { TabFallbackScreen } from '../../components/states/QueryFallback';
import { StatStrip, StatTile } from '../../components/StatTile';
import { getStockLevel } from '../../domain/stock';
import { useChemicalList, useHasChemicals, useInventoryValue } from '../../hooks/chemicals';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppState, useFormatter } from '../../providers/RuntimeProvider';
import type { Chemical } from '../../storage/schema';
import { ChemicalRow } from './ChemicalRow';

function getSectionName(chemical: Chemical): 'low' | 'inStock' | 'archived' {
  if (chemical.archived) return 'archived';
  return getStockLevel(chemical) === 'normal' ? 'inStock' : 'low';
}

function InventoryTotals(): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const valueMinor = useInventoryValue().data;
  const lowStockCount = useAppState((state) => state.lowStockCount);
  return (
    <StatStrip>
      <StatTile
        label={t('inventory.totalValue')}
        value={valueMinor === undefined ? undefined : formatMoney(valueMinor)}
      />
      <StatTile
        label={t('inventory.lowStock')}
        value={t('inventory.chemicalCount', { count: lowStockCount })}
        color={lowStockCount > 0 ? 'error' : 'text'}
      />
    </StatStrip>
  );
}

function ChemicalList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [query, setQuery] = useState('');
  const chemicalList = useChemicalList(query);

  return (
    <GroupedList
      query={chemicalList}
      keyExtractor={(chemical) => chemical.id}
      header={
        <ListHeader>
          <InventoryTotals />
          <SearchField placeholder={t('inventory.search')} value={query} onChange={setQuery} />
        </ListHeader>
      }
      emptyState={<NoMatchState onClear={() => setQuery('')} />}
      grouping={{
        getKey: getSectionName,
        renderHeader: (name) => <SectionHeader title={t(`inventory.sections.${name}`)} />,
      }}
      renderRow={(chemical) => (
        <ChemicalRow
          chemical={chemical}
          onPress={() => navigation.navigate('ChemicalDetail', { chemicalId: chemical.id })}
        />
      )}
    />
  );
}

export function InventoryScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasChemicals = useHasChemicals();
  const openNewChemical = (): void => navigation.navigate('NewChemical');

  if (hasChemicals.data === undefined) {
    return <TabFallbackScreen title={t('tabs.inventory')} query={hasChemicals} />;
  }
  const isEmpty = !hasChemicals.data;

  return (
    <Screen title={t('tabs.inventory')} isTab>
      {isEmpty ? (
        <ScrollBody>
          <EmptyState
            icon="flask-outline"
            title={t('inventory.emptyTitle')}
            message={t('inventory.emptyMessage')}
          >
            <Button label={t('inventory.new')} onPress={openNewChemical} />
          </EmptyState>
        </ScrollBody>
      ) : (
        <>
          <ChemicalList />
          <Fab label={t('inventory.new')} onPress={openNewChemical} />
        </>
      )}
    </Screen>
  );
}

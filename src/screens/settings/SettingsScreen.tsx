import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { NavigationRow } from '../../components/NavigationRow';
import { Screen, ScrollBody } from '../../components/Screen';
import { Section } from '../../components/SectionHeader';
import { LOOKUP_KINDS } from '../../domain/lookups';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppState, useFormatter } from '../../providers/RuntimeProvider';
import { BackupCard } from './backup/BackupCard';
import { PreferenceRows } from './PreferenceRows';
import { SampleDataRows } from './SampleDataRows';

const LOOKUP_ICONS = {
  pestType: 'bug-outline',
  serviceType: 'briefcase-outline',
  expenseCategory: 'pricetags-outline',
} as const;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const navigation = useAppNavigation();
  const lookups = useAppState((state) => state.lookups);

  return (
    <Screen title={t('tabs.settings')} isTab>
      <ScrollBody>
        <BackupCard />
        <Section title={t('settings.preferences')}>
          <PreferenceRows />
        </Section>
        <Section title={t('settings.business')}>
          <RowGroup>
            <NavigationRow
              icon="business-outline"
              label={t('settings.businessDetails')}
              onPress={() => navigation.navigate('BusinessDetails')}
            />
            {LOOKUP_KINDS.map((kind) => (
              <NavigationRow
                key={kind}
                icon={LOOKUP_ICONS[kind]}
                label={t(`lookups.${kind}.title`)}
                value={formatNumber(
                  lookups.filter((lookup) => lookup.kind === kind && !lookup.archived).length,
                )}
                onPress={() => navigation.navigate('Lookups', { kind })}
              />
            ))}
          </RowGroup>
        </Section>
        <Section title={t('sample.title')}>
          <SampleDataRows />
        </Section>
      </ScrollBody>
    </Screen>
  );
}

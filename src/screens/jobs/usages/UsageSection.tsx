import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/Badge';
import { RowGroup } from '../../../components/Card';
import { TextButton } from '../../../components/controls/Button';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/SectionHeader';
import { EmptyCard } from '../../../components/states/EmptyState';
import { joinDetails } from '../../../i18n/joinDetails';
import { useFormatter } from '../../../providers/RuntimeProvider';
import type { JobDetails } from '../../../storage/jobDetails';
import type { UsageWithChemical } from '../../../storage/usages';
import { LastVisitSheet } from './LastVisitSheet';
import { UsageSheet } from './UsageSheet';

type OpenSheet =
  { kind: 'usage'; usage?: UsageWithChemical } | { kind: 'lastVisit'; usages: UsageWithChemical[] };

export function UsageSection({
  details: { job, usages, lastVisitUsages },
}: {
  details: JobDetails;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity } = useFormatter();
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Section
      title={t('usages.title')}
      action={
        <TextButton
          icon="add"
          label={t('usages.add')}
          onPress={() => setOpenSheet({ kind: 'usage' })}
        />
      }
    >
      <RowGroup>
        {usages.map((usage) => (
          <ListRow
            key={usage.id}
            title={usage.productName ?? usage.chemical.name}
            subtitle={joinDetails(
              formatQuantity(usage.quantityMicro, usage.chemical.unit),
              usage.areasTreated,
            )}
            value={formatMoney(usage.lineCostMinor)}
            onPress={() => setOpenSheet({ kind: 'usage', usage })}
          />
        ))}
        {lastVisitUsages.length > 0 && (
          <ListRow
            leading={<IconTile icon="repeat" tone="primary" size={40} />}
            title={t('usages.sameAsLast')}
            subtitle={joinDetails(...lastVisitUsages.map((usage) => usage.chemical.name))}
            trailing={<Icon name="chevron-forward" size={16} />}
            onPress={() => setOpenSheet({ kind: 'lastVisit', usages: lastVisitUsages })}
          />
        )}
        {usages.length + lastVisitUsages.length === 0 && <EmptyCard message={t('usages.empty')} />}
      </RowGroup>
      {openSheet?.kind === 'usage' && (
        <UsageSheet job={job} usage={openSheet.usage} onClose={closeSheet} />
      )}
      {openSheet?.kind === 'lastVisit' && (
        <LastVisitSheet jobId={job.id} usages={openSheet.usages} onClose={closeSheet} />
      )}
    </Section>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { DetailRow, TextBlock } from '../../components/DetailRow';
import { Section } from '../../components/SectionHeader';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TitleRow } from '../../components/TitleRow';
import { LABEL_FIELDS } from '../../domain/chemical';
import { getStockLevel } from '../../domain/stock';
import { useFormatter } from '../../providers/RuntimeProvider';
import type { ValuedChemical } from '../../storage/chemicals';
import { StockBadge } from '../shared/StatusBadges';
import { StockMeter } from './ChemicalRow';

function LabelDetails({ chemical }: { chemical: ValuedChemical }): ReactElement | null {
  const { t } = useTranslation();
  const { formatMixRate } = useFormatter();
  const { defaultMethod } = chemical;
  const mixRate = formatMixRate(chemical, chemical.mixVolumeUnit);

  if (!mixRate && !defaultMethod && LABEL_FIELDS.every((field) => !chemical[field])) return null;
  return (
    <Section title={t('inventory.labelDetails')}>
      <Card>
        <DetailRow label={t('fields.registrationNumber')} value={chemical.registrationNumber} />
        <DetailRow label={t('fields.activeIngredient')} value={chemical.activeIngredient} />
        <DetailRow label={t('fields.concentration')} value={chemical.concentration} />
        <DetailRow label={t('fields.mixRate')} value={mixRate} />
        <DetailRow
          label={t('fields.method')}
          value={defaultMethod && t(`applicationMethods.${defaultMethod}`)}
        />
        <DetailRow label={t('fields.reentryTime')} value={chemical.reentryTime} />
        <TextBlock label={t('fields.precautions')} text={chemical.precautions} />
      </Card>
    </Section>
  );
}

export function ChemicalSummary({ chemical }: { chemical: ValuedChemical }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity, formatUnitCost } = useFormatter();
  const { unit } = chemical;
  const level = getStockLevel(chemical);

  return (
    <>
      <Card>
        <Column gap="xs">
          <TitleRow
            title={chemical.name}
            badge={
              chemical.archived ? (
                <Badge tone="neutral" icon="archive-outline" label={t('common.archived')} />
              ) : (
                <StockBadge level={level} />
              )
            }
          />
          <Text variant="display" color={level === 'normal' ? 'text' : 'error'} isNumeric>
            {formatQuantity(chemical.stockMicro, unit)}
          </Text>
          <StockMeter chemical={chemical} />
        </Column>
        <DetailRow
          label={t('inventory.threshold')}
          isNumeric
          value={formatQuantity(chemical.lowThresholdMicro, unit)}
        />
        <DetailRow label={t('fields.cost')} value={formatUnitCost(chemical, unit)} />
        <DetailRow
          label={t('inventory.value')}
          isNumeric
          value={formatMoney(chemical.valueMinor)}
        />
      </Card>
      {level === 'negative' && <Banner tone="warning" message={t('inventory.negativeWarning')} />}
      <LabelDetails chemical={chemical} />
    </>
  );
}

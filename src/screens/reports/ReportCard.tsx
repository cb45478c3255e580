import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Card, RowGroup } from '../../components/Card';
import { TextButton } from '../../components/controls/Button';
import { Meter } from '../../components/Meter';
import { Column, Row, SplitRow } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useLookupName } from '../../hooks/lookups';
import type { LookupTotal } from '../../storage/reports';
import { SPACING } from '../../theme/metrics';

interface ReportCardProps {
  title: string;
  /** Says what the card counts. */
  description: string;
  onViewAll?: () => void;
  /** Replaces the content while there is nothing to show. */
  emptyMessage?: string | false;
  children: ReactNode;
}

// The negative margins let a touch target extend into the card's padding.
const HeaderAction = styled.View`
  margin: -${SPACING.md}px 0;
`;

const RowsFrame = styled.View`
  margin: -${SPACING.sm}px -${SPACING.lg}px -${SPACING.md}px;
`;

export function ReportCard({
  title,
  description,
  onViewAll,
  emptyMessage,
  children,
}: ReportCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Column>
        <Row align="flex-start">
          <Text role="heading" variant="bodyStrong" grow>
            {title}
          </Text>
          {onViewAll && (
            <HeaderAction>
              <TextButton
                label={t('reports.viewAll')}
                aria-label={`${t('reports.viewAll')}, ${title}`}
                onPress={onViewAll}
              />
            </HeaderAction>
          )}
        </Row>
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      </Column>
      {emptyMessage ? <Text variant="secondary">{emptyMessage}</Text> : children}
    </Card>
  );
}

/** List rows that span the width of a `ReportCard`. */
export function ReportRows({ children }: { children: ReactNode }): ReactElement {
  return (
    <RowsFrame>
      <RowGroup>{children}</RowGroup>
    </RowsFrame>
  );
}

/** A bar for each type or category. `totals` is in descending order. */
export function BarList({
  totals,
  formatTotal,
}: {
  totals: LookupTotal[];
  formatTotal: (total: number) => string;
}): ReactElement[] {
  const getLookupName = useLookupName();
  return totals.map(({ lookupId, total }) => (
    <Column key={lookupId} gap="xs" accessible>
      <SplitRow>
        <Text variant="secondary">{getLookupName(lookupId)}</Text>
        <Text variant="labelStrong" isNumeric>
          {formatTotal(total)}
        </Text>
      </SplitRow>
      <Meter fraction={total / (totals[0]?.total ?? total)} />
    </Column>
  ));
}

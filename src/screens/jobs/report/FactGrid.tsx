import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import type { FieldName } from '../../../i18n/catalogs';
import { SPACING } from '../../../theme/metrics';
import { useReportLayout } from './reportLayoutContext';

const Cell = styled.View<{ $columnCount: number }>`
  width: ${({ $columnCount }) => Math.floor(100 / $columnCount)}%;
  padding: ${SPACING.xs}px ${SPACING.sm}px ${SPACING.xs}px 0;
`;

/** Labeled values in columns, in the order given. An empty value is omitted. */
export function FactGrid({
  facts,
}: {
  facts: Partial<Record<FieldName, string | null>>;
}): ReactElement {
  const { t } = useTranslation();
  const { columnCount } = useReportLayout();
  const fieldNames = (Object.keys(facts) as FieldName[]).filter((fieldName) => facts[fieldName]);
  return (
    <Row wrap gap="none" align="flex-start">
      {fieldNames.map((fieldName) => (
        <Cell key={fieldName} $columnCount={columnCount} accessible>
          <Text variant="caption" color="textMuted">
            {t(`fields.${fieldName}`)}
          </Text>
          <Text variant="label">{facts[fieldName]}</Text>
        </Cell>
      ))}
    </Row>
  );
}

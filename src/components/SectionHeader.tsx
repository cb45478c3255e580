import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import type { ColorRole } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { Column, SplitRow } from './Stack';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  color?: ColorRole;
  detail?: string;
  action?: ReactNode;
}

const Frame = styled(SplitRow)`
  min-height: 40px;
  align-content: center;
  padding: 0 ${SPACING.xs}px;
`;

export function SectionHeader({
  title,
  color = 'textMuted',
  detail,
  action,
}: SectionHeaderProps): ReactElement {
  return (
    <Frame style={!action && { paddingTop: SPACING.sm, paddingBottom: SPACING.sm }}>
      <Text role="heading" variant="labelStrong" color={color}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="labelStrong" color="textMuted" isNumeric>
          {detail}
        </Text>
      )}
      {action}
    </Frame>
  );
}

export function Section({
  children,
  ...header
}: SectionHeaderProps & { children: ReactNode }): ReactElement {
  return (
    <Column>
      <SectionHeader {...header} />
      <Column gap="sm">{children}</Column>
    </Column>
  );
}

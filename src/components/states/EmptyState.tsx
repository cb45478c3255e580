import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { TONES, type Tone } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/metrics';
import { Tinted } from '../Badge';
import { Card } from '../Card';
import { Button } from '../controls/Button';
import { Icon, type IconName } from '../Icon';
import { Column } from '../Stack';
import { Text } from '../Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

const Frame = styled.View`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  gap: ${SPACING.xl}px;
  padding: ${SPACING.xl}px ${SPACING.lg}px;
`;

const Circle = styled(Tinted)`
  width: 120px;
  height: 120px;
  align-items: center;
  justify-content: center;
  border-radius: ${RADIUS.pill}px;
`;

const Actions = styled.View`
  min-width: 240px;
  max-width: 100%;
  gap: ${SPACING.xs}px;
`;

export function EmptyState({
  icon,
  tone = 'primary',
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Frame>
      <Circle $tone={tone}>
        <Icon name={icon} size={56} color={TONES[tone].foreground} />
      </Circle>
      <Column gap="sm">
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Column>
      {children && <Actions>{children}</Actions>}
    </Frame>
  );
}

export function NoMatchState({ onClear }: { onClear: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title={t('states.noMatchTitle')}
      message={t('states.noMatchMessage')}
    >
      <Button variant="secondary" label={t('states.clearFilters')} onPress={onClear} />
    </EmptyState>
  );
}

/** The empty state of one section of a screen. */
export function EmptyCard({ message }: { message: string }): ReactElement {
  return (
    <Card>
      <Text variant="secondary" color="textMuted">
        {message}
      </Text>
    </Card>
  );
}

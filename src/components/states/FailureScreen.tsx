import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../controls/Button';
import type { Action } from '../controls/useGuardedAction';
import { Background, ScrollBody } from '../Screen';
import { Text } from '../Text';
import { EmptyState } from './EmptyState';

interface FailureScreenProps {
  kind: 'crash' | 'database';
  error: unknown;
  onRetry: Action;
}

/** Replaces the whole app. It needs neither the database nor navigation. */
export function FailureScreen({ kind, error, onRetry }: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Background style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <ScrollBody>
        <EmptyState
          icon="warning-outline"
          tone="error"
          title={t(`states.${kind}Title`)}
          message={t(`states.${kind}Message`)}
        >
          <Button label={t('common.retry')} onPress={onRetry} />
        </EmptyState>
        <Text variant="caption" color="textMuted" align="center" selectable>
          {String(error)}
        </Text>
      </ScrollBody>
    </Background>
  );
}

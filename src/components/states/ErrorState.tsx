import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls/Button';
import type { Action } from '../controls/useGuardedAction';
import { EmptyState } from './EmptyState';

export function ErrorState({ onRetry }: { onRetry: Action }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={t('states.errorTitle')}
      message={t('states.errorMessage')}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls/Button';
import { Screen, ScrollBody } from '../Screen';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

export interface QueryStatus {
  /** Null when the record does not exist. */
  data: unknown;
  isError: boolean;
  refetch: () => unknown;
}

/** Stands in for content whose query is loading or has failed. */
export function QueryFallback({ query }: { query: QueryStatus }): ReactElement {
  return query.isError ? <ErrorState onRetry={query.refetch} /> : <Skeleton />;
}

/** Stands in for a tab until it is known whether its list is empty. */
export function TabFallbackScreen({
  title,
  query,
}: {
  title: string;
  query: QueryStatus;
}): ReactElement {
  return (
    <Screen title={title} isTab>
      <ScrollBody>
        <QueryFallback query={query} />
      </ScrollBody>
    </Screen>
  );
}

/** Stands in for the screen of a record that is loading, failed to load or no longer exists. */
export function RecordFallbackScreen({
  title,
  query,
}: {
  title: string;
  query: QueryStatus;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={title}>
      <ScrollBody>
        {query.data === null ? (
          <EmptyState
            icon="file-tray-outline"
            tone="neutral"
            title={t('states.missingTitle')}
            message={t('states.missingMessage')}
          >
            <Button
              variant="secondary"
              label={t('common.close')}
              onPress={() => navigation.goBack()}
            />
          </EmptyState>
        ) : (
          <QueryFallback query={query} />
        )}
      </ScrollBody>
    </Screen>
  );
}

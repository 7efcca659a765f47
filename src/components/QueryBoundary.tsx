import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { QueryResult } from '../hooks/useRideQuery';
import { ActionButton } from './ActionButton';
import { EmptyState } from './EmptyState';

interface QueryBoundaryProps<Data> {
  result: QueryResult<Data>;
  children(data: Data): ReactNode;
}

/** Shows the loading and failed states of a query, and its data through `children`. */
export function QueryBoundary<Data>({ result, children }: QueryBoundaryProps<Data>) {
  const { t } = useTranslation();
  if (result.status === 'loading') {
    return <ActivityIndicator aria-label={t('common.loading')} size={32} style={styles.fill} />;
  }
  if (result.status === 'failed') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.loadFailed.title')}
        text={t('common.loadFailed.text')}
      >
        <ActionButton label={t('common.retry')} onPress={result.retry} />
      </EmptyState>
    );
  }
  return children(result.data);
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

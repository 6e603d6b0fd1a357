import { radius, size, space } from '@rafta/tokens';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from './Skeleton';
import { RequestFailed } from './RequestFailed';

interface Props<Reply> {
  query: UseQueryResult<Reply, unknown>;
  /** Skeletons in the shape of what is coming. A few rows unless given. */
  loading?: ReactNode;
  children: (reply: Reply) => ReactNode;
}

/** Draws a query's reply, or its loading, offline or error state. */
export function QueryView<Reply>({ query, loading, children }: Props<Reply>): ReactNode {
  if (query.isSuccess) return children(query.data);
  if (query.isPending || query.isFetching) return loading ?? <LoadingRows />;
  return <RequestFailed error={query.error} onRetry={() => query.refetch()} />;
}

function LoadingRows(): ReactElement {
  const { t } = useTranslation('common');
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.rows}>
      {[0, 1, 2].map((row) => (
        <Skeleton key={row} height={size.row} radius={radius.md} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ rows: { gap: space.md } });

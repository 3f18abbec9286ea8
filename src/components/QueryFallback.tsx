import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface QueryState {
  isError: boolean;
  refetch(): unknown;
}

function SkeletonCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      className="flex-row items-center gap-3 rounded-card bg-surface p-4"
    >
      <View className="size-11 rounded-[14px] bg-background" />
      <View className="flex-1 gap-2">
        <View className="h-4 w-2/5 rounded-full bg-background" />
        <View className="h-4 w-4/5 rounded-full bg-background" />
      </View>
    </View>
  );
}

/** What to render while one of `queries` has no data: a skeleton, or the failure with a retry. */
export function QueryFallback({ queries }: { queries: QueryState[] }): ReactElement {
  const { t } = useTranslation();
  const failedQueries = queries.filter((query) => query.isError);
  if (failedQueries.length === 0) return <SkeletonCard />;
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="warning"
      title={t('errors.loadTitle')}
      message={t('errors.loadMessage')}
    >
      <Button
        variant="tinted"
        label={t('actions.retry')}
        onPress={() => failedQueries.forEach((query) => query.refetch())}
      />
    </EmptyState>
  );
}

import type { UseQueryResult } from '@tanstack/react-query';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { QueryFallback } from '../../components/QueryFallback';

/** For a screen whose data is still being read, or was erased while it was open. */
export function CacheFallback({ query }: { query: UseQueryResult<unknown> }): ReactElement {
  const { t } = useTranslation('clinical');
  if (!query.isSuccess) return <QueryFallback queries={[query]} />;
  return (
    <EmptyState
      icon={Unlink}
      tone="warning"
      title={t('unavailable.title')}
      message={t('unavailable.message')}
    />
  );
}

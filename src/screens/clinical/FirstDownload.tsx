import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Profile } from '../../../server/src/domain/records';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryFallback } from '../../components/QueryFallback';
import { Text } from '../../components/Text';
import { useMessages } from '../../hooks/forms/useMessages';
import type { ClinicalRefresh } from '../../hooks/records/useClinical';
import { TabScroll } from '../shell/TabScreen';
import { SummaryEntry } from './SummaryEntry';

interface FirstDownloadProps {
  profile: Profile;
  /** The read of the cache. */
  query: UseQueryResult<unknown>;
  refresh: ClinicalRefresh;
}

/** The tab of a linked profile whose data is not on this phone yet. */
export function FirstDownload({ profile, query, refresh }: FirstDownloadProps): ReactElement {
  const { t } = useTranslation(['clinical', 'common']);
  const { describeError } = useMessages();
  const { error, isRefreshing, refreshCache } = refresh;
  return (
    <TabScroll onPull={refreshCache}>
      {error && !query.isPending ? (
        <EmptyState
          icon={CloudOff}
          tone="warning"
          title={t('loadFailed')}
          message={describeError(error)}
        >
          <Button
            variant="tinted"
            label={t('common:actions.retry')}
            isBusy={isRefreshing}
            onPress={() => void refreshCache()}
          />
        </EmptyState>
      ) : (
        <>
          <Text weight="medium" className="px-1">
            {t('loading')}
          </Text>
          <QueryFallback queries={[query]} />
        </>
      )}
      <SummaryEntry profile={profile} />
    </TabScroll>
  );
}

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';

import type { Profile } from '../../../server/src/domain/records';
import { useClinicalCache, useClinicalRefresh } from '../../hooks/records/useClinical';
import { useTabProfile } from '../shell/TabProfileProvider';
import { TabScreen } from '../shell/TabScreen';
import { ClinicalList } from './ClinicalList';
import { FirstDownload } from './FirstDownload';
import { LinkGuide } from './LinkGuide';

const FOCUS_MAX_AGE_MS = 60_000;

function ClinicalContent({ profile }: { profile: Profile }): ReactElement {
  const { cache, query } = useClinicalCache(profile.id);
  const refresh = useClinicalRefresh(profile);
  const { refreshCache } = refresh;
  useFocusEffect(useCallback(() => void refreshCache(FOCUS_MAX_AGE_MS), [refreshCache]));

  if (profile.clinicalLinkCode === null) return <LinkGuide profile={profile} isRevoked={false} />;
  if (cache === null) return <FirstDownload profile={profile} query={query} refresh={refresh} />;
  if (cache.data === null) return <LinkGuide profile={profile} isRevoked />;
  return <ClinicalList profile={profile} data={cache.data} refresh={refresh} />;
}

export function ClinicalScreen(): ReactElement {
  const profile = useTabProfile();
  return (
    <TabScreen>
      <ClinicalContent key={profile.id} profile={profile} />
    </TabScreen>
  );
}

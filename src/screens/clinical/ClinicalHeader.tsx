import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileText from 'lucide-react-native/icons/file-text';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Profile } from '../../../server/src/domain/records';
import { Banner } from '../../components/Banner';
import { Button, IconButton } from '../../components/Button';
import { Text } from '../../components/Text';
import type { ClinicalRefresh } from '../../hooks/records/useClinical';
import { useIsOffline } from '../../hooks/session/useSyncStatus';
import { useFormatter } from '../../hooks/useFormatter';
import type { ClinicalData } from '../../lib/clinical/cache';

export interface ClinicalHeaderProps {
  profile: Profile;
  data: ClinicalData;
  refresh: ClinicalRefresh;
}

export function ClinicalHeader({ profile, data, refresh }: ClinicalHeaderProps): ReactElement {
  const { t } = useTranslation('clinical');
  const navigation = useNavigation();
  const { formatDayAndTime } = useFormatter();
  const isOffline = useIsOffline();
  return (
    <>
      <View className="flex-row items-center gap-gap pl-1">
        <View className="flex-1">
          <Text role="heading" weight="medium">
            {t('patient', { name: data.patientName })}
          </Text>
          <Text variant="caption" aria-live="polite">
            {refresh.isRefreshing
              ? t('refreshing')
              : t('lastUpdated', { time: formatDayAndTime(data.fetchedAt) })}
          </Text>
        </View>
        <IconButton
          icon={RefreshCw}
          label={t('refresh')}
          isDisabled={refresh.isRefreshing}
          onPress={() => void refresh.refreshCache()}
        />
      </View>
      {refresh.error && !isOffline && <Banner icon={CloudOff} message={t('refreshFailed')} />}
      <View className="flex-row flex-wrap gap-gap">
        <Button
          variant="surface"
          className="max-w-full grow"
          icon={HandHeart}
          label={t('shortcuts.careWishes')}
          onPress={() => navigation.navigate('CareWishes', { profile })}
        />
        <Button
          variant="surface"
          className="max-w-full grow"
          icon={FileText}
          label={t('shortcuts.summary')}
          onPress={() => navigation.navigate('VisitSummary', { profile })}
        />
      </View>
    </>
  );
}

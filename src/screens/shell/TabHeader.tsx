import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components/Button';
import { ProfileSwitcher } from '../profiles/ProfileSwitcher';
import { SyncBanner } from '../sync/SyncBanner';

export function TabHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="gap-gap px-screen pb-gap pt-1.5">
      <View className="flex-row items-center justify-between gap-gap">
        <ProfileSwitcher />
        <IconButton
          icon={Settings}
          label={t('settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      <SyncBanner />
    </View>
  );
}

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useProfiles } from '../../hooks/records/useProfiles';
import { useTabProfile } from '../shell/TabProfileProvider';
import { useOpenProfileSheet } from './ProfileSheetProvider';

/** Names the tab's profile, and opens the sheet of all profiles. */
export function ProfileSwitcher(): ReactElement {
  const { t } = useTranslation('profiles');
  const { data: profiles = [] } = useProfiles();
  const activeProfile = useTabProfile();
  const openSheet = useOpenProfileSheet();
  return (
    <Pressable
      role="button"
      aria-label={t('switcher.open', { name: activeProfile.name })}
      onPress={openSheet}
      className="min-h-touch shrink flex-row items-center gap-gap rounded-full bg-surface p-1 pr-3.5 active:opacity-70"
    >
      <Avatar
        name={activeProfile.name}
        colorIndex={profiles.findIndex(({ id }) => id === activeProfile.id)}
      />
      <Text variant="heading" maxScale={1.5} numberOfLines={1} className="shrink">
        {activeProfile.name}
      </Text>
      <Icon icon={ChevronDown} />
    </Pressable>
  );
}

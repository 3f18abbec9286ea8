import type { BottomSheetModal } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import type { Profile } from '../../../server/src/domain/records';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { hideToast } from '../../components/Toast';
import { useShowError } from '../../hooks/forms/useFeedback';
import { useProfiles, useSetActiveProfile } from '../../hooks/records/useProfiles';
import { useTabProfile } from '../shell/TabProfileProvider';
import { ProfileRow } from './ProfileRow';

export function ProfileSwitcher(): ReactElement {
  const { t } = useTranslation('profiles');
  const navigation = useNavigation();
  const { data: profiles = [] } = useProfiles();
  const activeProfile = useTabProfile();
  const setActiveProfile = useSetActiveProfile();
  const showError = useShowError();
  const sheetRef = useRef<BottomSheetModal>(null);

  function openSheet(): void {
    // A toast would cover a profile's row.
    hideToast();
    sheetRef.current?.present();
  }

  function selectProfile(profile: Profile): void {
    setActiveProfile(profile.id).catch(showError);
    sheetRef.current?.dismiss();
  }

  function openForm(profile?: Profile): void {
    sheetRef.current?.dismiss();
    navigation.navigate('ProfileForm', { profile });
  }

  return (
    <>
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
      <Sheet sheetRef={sheetRef} title={t('switcher.title')}>
        {profiles.map((profile, index) => (
          <ProfileRow
            key={profile.id}
            profile={profile}
            colorIndex={index}
            isActive={profile.id === activeProfile.id}
            onSelect={() => selectProfile(profile)}
            onEdit={() => openForm(profile)}
          />
        ))}
        <Button
          variant="tinted"
          icon={UserPlus}
          label={t('switcher.add')}
          className="mt-1"
          onPress={() => openForm()}
        />
      </Sheet>
    </>
  );
}

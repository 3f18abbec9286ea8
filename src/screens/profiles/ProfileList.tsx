import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useActiveProfile, useProfiles } from '../../hooks/records/useProfiles';
import { ProfileRow } from './ProfileRow';

export function ProfileList({ onSelected }: { onSelected(): void }): ReactElement {
  const { t } = useTranslation('profiles');
  const navigation = useNavigation();
  const { data: profiles = [] } = useProfiles();
  const activeProfile = useActiveProfile();
  return (
    <>
      {profiles.map((profile, index) => (
        <ProfileRow
          key={profile.id}
          profile={profile}
          colorIndex={index}
          isActive={profile.id === activeProfile.id}
          onSelected={onSelected}
        />
      ))}
      <Button
        variant="tinted"
        icon={UserPlus}
        label={t('switcher.add')}
        className="mt-1"
        onPress={() => navigation.navigate('ProfileForm', {})}
      />
    </>
  );
}

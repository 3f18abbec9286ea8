import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { calculateAge } from '../../../server/src/domain/dates';
import type { Profile } from '../../../server/src/domain/records';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/Button';
import { Text } from '../../components/Text';
import { useShowError } from '../../hooks/forms/useFeedback';
import { useSetActiveProfile } from '../../hooks/records/useProfiles';
import { useToday } from '../../hooks/useToday';
import { useTheme } from '../../themes/ThemeProvider';
import { DoseSummaryBadge } from '../medication/DoseSummaryBadge';
import { SyncBadge } from '../sync/SyncBadge';

interface ProfileSummaryProps {
  profile: Profile;
  colorIndex: number;
}

const ProfileSummary = memo(function ProfileSummary({
  profile,
  colorIndex,
}: ProfileSummaryProps): ReactElement {
  const { t } = useTranslation('profiles');
  const { isStacked } = useTheme();
  const today = useToday();
  const relation = t(`relations.${profile.relation}`);
  const description = profile.birthDate
    ? t('relationAndAge', { relation, age: calculateAge(profile.birthDate, today) })
    : relation;
  return (
    <>
      {!isStacked && <Avatar name={profile.name} colorIndex={colorIndex} size={48} />}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <View className="max-w-full">
          <Text variant="heading">{profile.name}</Text>
          <Text variant="caption" color="muted">
            {description}
          </Text>
        </View>
        <DoseSummaryBadge profile={profile} />
        <SyncBadge resource="profiles" id={profile.id} />
      </View>
    </>
  );
});

interface ProfileRowProps extends ProfileSummaryProps {
  isActive: boolean;
  onSelected(): void;
}

export const ProfileRow = memo(function ProfileRow({
  profile,
  colorIndex,
  isActive,
  onSelected,
}: ProfileRowProps): ReactElement {
  const { t } = useTranslation('profiles');
  const navigation = useNavigation();
  const setActiveProfile = useSetActiveProfile();
  const showError = useShowError();

  function selectProfile(): void {
    setActiveProfile(profile.id).catch(showError);
    onSelected();
  }

  return (
    <View
      className={`flex-row items-center rounded-card border-2 ${isActive ? 'border-accent bg-accentTint' : 'border-transparent bg-transparent'}`}
    >
      <Pressable
        role="radio"
        aria-checked={isActive}
        onPress={selectProfile}
        className="min-h-[72px] flex-1 flex-row items-center gap-gap py-2 pl-2.5 active:opacity-60"
      >
        <ProfileSummary profile={profile} colorIndex={colorIndex} />
      </Pressable>
      <IconButton
        icon={Pencil}
        variant="plain"
        label={t('switcher.edit', { name: profile.name })}
        onPress={() => navigation.navigate('ProfileForm', { profile })}
      />
    </View>
  );
});

import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { calculateAge } from '../../../server/src/domain/dates';
import type { Profile } from '../../../server/src/domain/records';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/Button';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useToday';
import { useTheme } from '../../themes/ThemeProvider';
import { DoseSummaryBadge } from '../medication/DoseSummaryBadge';
import { SyncBadge } from '../sync/SyncBadge';

interface ProfileRowProps {
  profile: Profile;
  colorIndex: number;
  isActive: boolean;
  onSelect(): void;
  onEdit(): void;
}

export function ProfileRow({
  profile,
  colorIndex,
  isActive,
  onSelect,
  onEdit,
}: ProfileRowProps): ReactElement {
  const { t } = useTranslation('profiles');
  const { isStacked } = useTheme();
  const today = useToday();
  const relation = t(`relations.${profile.relation}`);
  const description = profile.birthDate
    ? t('relationAndAge', { relation, age: calculateAge(profile.birthDate, today) })
    : relation;
  return (
    <View
      className={`flex-row items-center rounded-card border-2 ${isActive ? 'border-accent bg-accentTint' : 'border-transparent bg-transparent'}`}
    >
      <Pressable
        role="radio"
        aria-checked={isActive}
        onPress={onSelect}
        className="min-h-[72px] flex-1 flex-row items-center gap-gap py-2 pl-2.5 active:opacity-60"
      >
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
      </Pressable>
      <IconButton
        icon={Pencil}
        variant="plain"
        label={t('switcher.edit', { name: profile.name })}
        onPress={onEdit}
      />
    </View>
  );
}

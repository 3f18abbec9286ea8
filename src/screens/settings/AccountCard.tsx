import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { PressableCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useSelfProfile } from '../../hooks/records/useProfiles';
import { useSession } from '../../hooks/session/useSession';
import { useTheme } from '../../themes/ThemeProvider';

export function AccountCard(): ReactElement {
  const { t } = useTranslation(['settings', 'profiles']);
  const navigation = useNavigation();
  const { isStacked } = useTheme();
  const { email } = useSession();
  const profile = useSelfProfile();
  return (
    <PressableCard
      label={`${t('profiles:switcher.edit', { name: profile.name })}, ${t('signedInAs')} ${email}`}
      onPress={() => navigation.navigate('ProfileForm', { profile })}
      className="flex-row items-center gap-3"
    >
      {!isStacked && <Avatar name={profile.name} colorIndex={0} size={60} />}
      <View className="flex-1">
        <Text variant="heading">{profile.name}</Text>
        <Text variant="caption" color="muted">
          {email}
        </Text>
      </View>
      <Icon icon={Pencil} color="muted" />
    </PressableCard>
  );
}

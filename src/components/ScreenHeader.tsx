import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '../themes/ThemeProvider';
import { IconButton } from './Button';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  /** `close` for a form or a flow; `none` when there is no screen to return to. */
  dismissal?: 'back' | 'close' | 'none';
  /** The person whose records the screen shows. */
  profileName?: string;
}

function ProfileName({ name }: { name: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="min-h-11 min-w-11 shrink items-center justify-center rounded-3xl bg-surface px-3.5">
      <Text
        accessibilityLabel={t('forProfile', { name })}
        weight="medium"
        color="accent"
        numberOfLines={1}
        className="max-w-full"
      >
        {name}
      </Text>
    </View>
  );
}

export function ScreenHeader({
  title,
  dismissal = 'back',
  profileName,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isStacked } = useTheme();
  const isTitleOnOwnLine = isStacked && profileName !== undefined;
  const titleText = (
    <Text
      role="heading"
      variant="title"
      maxScale={1.25}
      className={isTitleOnOwnLine ? '' : 'flex-1'}
    >
      {title}
    </Text>
  );
  return (
    <View className="gap-1 px-screen pb-gap pt-1.5">
      <View className="min-h-touch flex-row items-center justify-between gap-gap">
        {dismissal !== 'none' && (
          <IconButton
            icon={dismissal === 'back' ? ChevronLeft : X}
            label={t(`actions.${dismissal}`)}
            onPress={() => navigation.goBack()}
          />
        )}
        {!isTitleOnOwnLine && titleText}
        {profileName !== undefined && (
          <View className={`shrink flex-row ${isStacked ? '' : 'max-w-[32%]'}`}>
            <ProfileName name={profileName} />
          </View>
        )}
      </View>
      {isTitleOnOwnLine && titleText}
    </View>
  );
}

import Award from 'lucide-react-native/icons/award';
import Hospital from 'lucide-react-native/icons/hospital';
import LogIn from 'lucide-react-native/icons/log-in';
import Mail from 'lucide-react-native/icons/mail';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppLogo } from '../../components/AppLogo';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { CenteredScreen } from '../../components/CenteredScreen';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useSessionState } from '../../hooks/session/useSession';
import type { ScreenProps } from '../../navigation/stack';
import { LanguageToggle } from './LanguageToggle';

const FEATURES = [
  { name: 'points', icon: Award, tone: 'accent' },
  { name: 'records', icon: Pill, tone: 'success' },
  { name: 'clinical', icon: Hospital, tone: 'warning' },
] as const;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const sessionState = useSessionState();
  const hasExpired = sessionState.status === 'signedOut' && sessionState.reason === 'expired';
  return (
    <CenteredScreen>
      <LanguageToggle />
      <View className="items-center gap-2 pb-6">
        <AppLogo size={96} />
        <Text role="heading" variant="valueLarge" className="pt-2">
          {t('common:appName')}
        </Text>
        <Text variant="heading" weight="regular" className="text-center">
          {t('welcome.tagline')}
        </Text>
      </View>
      <RowCard>
        {FEATURES.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`welcome.features.${name}.title`)}
            subtitle={t(`welcome.features.${name}.message`)}
          />
        ))}
      </RowCard>
      <View className="grow" />
      {hasExpired && <Banner icon={LogIn} message={t('welcome.expired')} />}
      <Button
        isLarge
        icon={Mail}
        label={t('welcome.start')}
        onPress={() => navigation.navigate('Email')}
      />
      <Pressable
        role="link"
        onPress={() => navigation.navigate('Privacy')}
        className="min-h-touch justify-center px-8 active:opacity-60"
      >
        <Text variant="caption" className="text-center">
          {t('welcome.consent.before')}
          <Text variant="caption" weight="bold" className="underline">
            {t('welcome.consent.link')}
          </Text>
          {t('welcome.consent.after')}
        </Text>
      </Pressable>
    </CenteredScreen>
  );
}

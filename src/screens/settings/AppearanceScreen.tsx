import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GradientFill } from '../../components/Gradient';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { COLOR_SCHEME_SETTINGS } from '../../lib/preferences';
import { ACCENTS, getPalette, type Accent } from '../../themes/palettes';
import { useTheme } from '../../themes/ThemeProvider';
import { PreferenceChoices } from './PreferenceChoices';

const COLOR_SCHEME_ICONS = { system: Smartphone, light: Sun, dark: Moon };

function AccentSample({ accent }: { accent: Accent }): ReactElement {
  const { isDark } = useTheme();
  const { colors, screenGradient } = getPalette(accent, isDark ? 'dark' : 'light');
  return (
    <View className="h-11 w-20 items-center justify-center overflow-hidden rounded-xl">
      <GradientFill colors={screenGradient} end={{ x: 1, y: 0.2 }} />
      <View className="size-7 rounded-full" style={{ backgroundColor: colors.accent }} />
    </View>
  );
}

export function AppearanceScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Screen title={t('appearance.title')}>
      <PreferenceChoices
        hasHeading
        name="colorScheme"
        label={t('appearance.colorScheme')}
        values={COLOR_SCHEME_SETTINGS}
        getLabel={(value) => t(`appearance.colorSchemes.${value}`)}
        renderSample={(value) => <Icon icon={COLOR_SCHEME_ICONS[value]} color="muted" />}
      />
      <PreferenceChoices
        hasHeading
        name="accent"
        label={t('appearance.accent')}
        values={ACCENTS}
        getLabel={(value) => t(`appearance.accents.${value}`)}
        renderSample={(value) => <AccentSample accent={value} />}
      />
    </Screen>
  );
}

import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { GradientFill } from '../../components/Gradient';
import { Text } from '../../components/Text';
import { ValueText } from '../../components/ValueText';
import { formatNumber } from '../../i18n/formatter';
import { useTheme } from '../../themes/ThemeProvider';

interface TotalCardProps {
  total: number;
  streakLength: number;
}

export function TotalCard({ total, streakLength }: TotalCardProps): ReactElement {
  const { t } = useTranslation('points');
  const { screenGradient } = useTheme();
  return (
    <View className="overflow-hidden rounded-card">
      <GradientFill colors={screenGradient.slice(0, 2).reverse()} end={{ x: 1, y: 0.6 }} />
      <View className="flex-row flex-wrap items-center justify-between gap-gap p-4">
        <View accessible className="max-w-full">
          <Text>{t('total')}</Text>
          <ValueText
            variant="display"
            value={formatNumber(total)}
            unit={t('unit')}
            unitColor="text"
          />
        </View>
        {streakLength > 1 && (
          <Badge tone="warning" icon={Flame} label={t('streak', { count: streakLength })} />
        )}
      </View>
    </View>
  );
}

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { TestResult } from '../../../server/src/domain/clinical';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { calculateRangePosition, formatRange } from '../../lib/clinical/referenceRange';
import { formatValueWithUnit } from '../../lib/clinical/testHistory';
import { useTheme } from '../../themes/ThemeProvider';
import { RangeBar } from './RangeBar';
import { FLAG_STYLES } from './testFlags';
import { TestValue } from './TestValue';

interface TestResultRowProps {
  result: TestResult;
  title: string;
  subtitle?: string | null;
  onPress?(): void;
}

export function TestResultRow({
  result,
  title,
  subtitle,
  onPress,
}: TestResultRowProps): ReactElement {
  const { t } = useTranslation('clinical');
  const { isStacked } = useTheme();
  const flag = result.flag ?? 'unknown';
  const flagLabel = t(`flags.${flag}`);
  const { tone, icon, markerColor } = FLAG_STYLES[flag];
  const range = formatRange(result, t);
  const reference = range && t('tests.reference', { range });
  const position = calculateRangePosition(result);
  // The bar alone marks a result in range; without a bar, every flag needs its badge.
  const hasBadge = flag !== 'N' || position === null;

  const content = (
    <View className="flex-1 gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text weight="medium" className={isStacked ? 'w-full' : 'max-w-full'}>
          {title}
        </Text>
        <View
          className={`max-w-full flex-row flex-wrap items-center gap-x-2 ${isStacked ? '' : 'ml-auto'}`}
        >
          {hasBadge && <Badge label={flagLabel} tone={tone} icon={icon} />}
          <TestValue result={result} variant="title" />
        </View>
      </View>
      {reference !== null && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text variant="caption" color="muted" className="max-w-full">
            {reference}
          </Text>
          {position && (
            <View className={isStacked ? 'w-full' : 'w-1/2'}>
              <RangeBar position={position} markerColor={markerColor} />
            </View>
          )}
        </View>
      )}
      {subtitle ? (
        <Text variant="caption" color="muted">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
  const label = [title, formatValueWithUnit(result), flagLabel, reference, subtitle]
    .filter(Boolean)
    .join(', ');

  if (!onPress) {
    return (
      <View accessible role="group" aria-label={label} className="flex-row py-3">
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="-mr-1.5 flex-row items-center gap-1.5 py-3 active:opacity-60"
    >
      {content}
      <Icon icon={ChevronRight} color="muted" size={20} />
    </Pressable>
  );
}

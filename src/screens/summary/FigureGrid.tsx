import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StatisticTile } from '../../components/StatisticTile';
import type { SummaryFigure } from '../../lib/summary/types';
import { useTheme } from '../../themes/ThemeProvider';

export function FigureGrid({ figures }: { figures: SummaryFigure[] }): ReactElement {
  const { isStacked } = useTheme();
  return (
    <View className="flex-row flex-wrap gap-2">
      {figures.map(({ label, value, unit, caption }) => (
        <View key={label} className={isStacked ? 'w-full' : 'w-[45%] grow'}>
          <StatisticTile label={label} value={value} unit={unit} detail={caption} />
        </View>
      ))}
    </View>
  );
}

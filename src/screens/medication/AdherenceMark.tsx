import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { DayAdherence } from '../../lib/medication/adherence';
import { useTheme } from '../../themes/ThemeProvider';

interface AdherenceMarkProps {
  adherence: DayAdherence;
  size: number;
}

/** A full, a half-filled or a dashed circle, so that the three differ without color. */
export function AdherenceMark({ adherence, size }: AdherenceMarkProps): ReactElement {
  const { colors } = useTheme();
  const center = size / 2;
  const radius = center - 1;
  const circle = { cx: center, cy: center, r: radius, strokeWidth: 1.5 };
  const lowerHalf = `M 1 ${center} A ${radius} ${radius} 0 0 0 ${size - 1} ${center} Z`;
  return (
    <View aria-hidden>
      <Svg width={size} height={size}>
        {adherence === 'all' && (
          <Circle {...circle} fill={colors.success} stroke={colors.success} />
        )}
        {adherence === 'partial' && (
          <>
            <Path d={lowerHalf} fill={colors.warningFill} fillOpacity={0.5} />
            <Circle {...circle} fill="none" stroke={colors.warningFill} />
          </>
        )}
        {adherence === 'none' && (
          <Circle {...circle} fill="none" stroke={colors.danger} strokeDasharray={[4, 3]} />
        )}
      </Svg>
    </View>
  );
}

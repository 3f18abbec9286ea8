import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import type { CheckResult } from '../../../server/src/domain/records';
import { Text } from '../../components/Text';
import { useTheme } from '../../themes/ThemeProvider';
import { TONES } from '../../themes/tones';
import { listBandRanges } from './bandRanges';
import { BAND_TONES } from './checkIcons';

const MARKER_WIDTH = 14;
const MARKER_HEIGHT = 11;

/** The three bands side by side, with a marker above the score. */
export function BandScale({ result }: { result: CheckResult }): ReactElement {
  const { t } = useTranslation('checks');
  const { colors } = useTheme();
  return (
    <View className="flex-row gap-0.5">
      {listBandRanges(result.kind).map(({ band, min, max }) => {
        const { foreground, background } = TONES[BAND_TONES[band]];
        const corners = { robust: 'rounded-l-full', prefrail: '', frail: 'rounded-r-full' }[band];
        const markerPercent = ((result.score - min + 0.5) / (max - min + 1)) * 100;
        return (
          <View key={band} className="flex-1 gap-1">
            <View aria-hidden style={{ height: MARKER_HEIGHT }}>
              {band === result.band && (
                <View
                  style={{
                    left: `${markerPercent}%`,
                    width: MARKER_WIDTH,
                    marginLeft: -MARKER_WIDTH / 2,
                  }}
                >
                  <Svg width={MARKER_WIDTH} height={MARKER_HEIGHT}>
                    <Polygon
                      points={`0,0 ${MARKER_WIDTH},0 ${MARKER_WIDTH / 2},${MARKER_HEIGHT}`}
                      fill={colors.text}
                    />
                  </Svg>
                </View>
              )}
            </View>
            <View
              className={`items-center py-1 ${corners}`}
              style={{ backgroundColor: colors[background] }}
            >
              <Text variant="caption" weight="medium" color={foreground} maxScale={1.4}>
                {t(band === 'frail' ? 'result.rangeFrom' : 'result.range', { min, max })}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}

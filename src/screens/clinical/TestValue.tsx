import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { TestResult } from '../../../server/src/domain/clinical';
import { Text } from '../../components/Text';
import { isNarrative } from '../../lib/clinical/testHistory';

interface TestValueProps {
  result: TestResult;
  variant: 'title' | 'valueLarge';
}

export function TestValue({ result, variant }: TestValueProps): ReactElement {
  const { value, unit } = result;
  const isShort = !isNarrative(result);
  return (
    <View className="shrink flex-row flex-wrap items-baseline gap-x-1">
      <Text
        variant={isShort ? variant : 'body'}
        weight={isShort ? 'bold' : 'regular'}
        className="max-w-full"
      >
        {value}
      </Text>
      {unit !== null && (
        <Text variant="caption" color="muted" className="max-w-full">
          {unit}
        </Text>
      )}
    </View>
  );
}

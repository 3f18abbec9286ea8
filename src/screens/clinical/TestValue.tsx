import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { TestResult } from '../../../server/src/domain/clinical';
import { Text } from '../../components/Text';

/** A longer value is a sentence, such as a pathology finding. */
const MAX_SHORT_VALUE_LENGTH = 10;

interface TestValueProps {
  result: TestResult;
  variant: 'title' | 'valueLarge';
}

export function TestValue({ result: { value, unit }, variant }: TestValueProps): ReactElement {
  const isShort = value.length <= MAX_SHORT_VALUE_LENGTH;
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

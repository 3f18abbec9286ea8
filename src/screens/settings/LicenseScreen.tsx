import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/stack';
import { getLicenseText } from './licenses';

export function LicenseScreen({ route }: ScreenProps<'License'>): ReactElement {
  const { name, license, copyright } = route.params;
  return (
    <Screen title={license}>
      <Card className="gap-3">
        <Text role="heading" variant="heading">
          {name}
        </Text>
        {copyright !== '' && <Text>{copyright}</Text>}
        <Text variant="caption" color="muted">
          {getLicenseText(route.params)}
        </Text>
      </Card>
    </Screen>
  );
}

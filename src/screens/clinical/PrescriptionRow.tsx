import Pill from 'lucide-react-native/icons/pill';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Prescription } from '../../../server/src/domain/clinical';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';

export function PrescriptionRow({ prescription }: { prescription: Prescription }): ReactElement {
  const { t } = useTranslation('clinical');
  const { drugName, dose, usage, days } = prescription;
  return (
    <ListRow icon={Pill} tone="success" title={drugName}>
      {usage !== null && <Text className="max-w-full">{usage}</Text>}
      <View className="max-w-full flex-row flex-wrap gap-1.5 pt-0.5">
        {dose !== null && <Badge label={dose} />}
        {days !== null && <Badge label={t('prescriptions.days', { count: days })} />}
      </View>
    </ListRow>
  );
}

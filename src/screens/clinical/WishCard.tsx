import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CareWish } from '../../../server/src/domain/clinical';
import { Badge } from '../../components/Badge';
import { Card, Divider } from '../../components/Card';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import type { Revisions } from '../../lib/clinical/grouping';

export function WishCard({ topic }: { topic: Revisions<CareWish> }): ReactElement {
  const { t } = useTranslation('clinical');
  const { formatDate } = useFormatter();
  const [newest] = topic.current;
  const renderDate = ({ recordedOn }: CareWish): ReactElement => (
    <Text variant="caption" color="muted" className="max-w-full">
      {t('wishes.recorded', { date: formatDate(recordedOn, 'full') })}
    </Text>
  );
  return (
    <Card className="gap-2">
      <Text role="heading" variant="caption" weight="medium" color="accent" className="-mb-1.5">
        {newest.topic}
      </Text>
      {topic.current.map(({ id, choice, freeText }) => (
        <View key={id} className="gap-2">
          <Text variant="heading">{choice}</Text>
          {freeText !== null && (
            <View className="rounded-control bg-background px-3.5 py-3">
              <Text>{freeText}</Text>
            </View>
          )}
        </View>
      ))}
      {renderDate(newest)}
      {topic.earlier.map((wish) => (
        <View key={wish.id} className="gap-1.5 pt-1">
          <Divider />
          <View className="flex-row flex-wrap items-center gap-x-2 pt-1.5">
            <Badge icon={History} label={t('wishes.earlier')} />
            {renderDate(wish)}
          </View>
          <Text color="muted">{wish.choice}</Text>
          {wish.freeText !== null && (
            <Text variant="caption" color="muted">
              {wish.freeText}
            </Text>
          )}
        </View>
      ))}
    </Card>
  );
}

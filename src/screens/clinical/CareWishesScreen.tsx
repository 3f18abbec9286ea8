import HandHeart from 'lucide-react-native/icons/hand-heart';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DetailPanel } from '../../components/DetailPanel';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useClinicalCache } from '../../hooks/records/useClinical';
import { useFormatter } from '../../hooks/useFormatter';
import type { ClinicalData } from '../../lib/clinical/cache';
import { describeDeputy, listWishTopics } from '../../lib/clinical/careWishes';
import type { ScreenProps } from '../../navigation/stack';
import { CacheFallback } from './CacheFallback';
import { WishCard } from './WishCard';

function CareWishList({ data }: { data: ClinicalData }): ReactElement {
  const { t } = useTranslation('clinical');
  const formatter = useFormatter();
  const { patientName, careWishes, fetchedAt } = data;
  const [newest] = careWishes;
  if (!newest) {
    return (
      <EmptyState
        icon={HandHeart}
        title={t('wishes.emptyTitle')}
        message={t('wishes.emptyMessage')}
      />
    );
  }
  return (
    <>
      <DetailPanel
        details={[
          { label: t('wishes.patient'), value: patientName },
          { label: t('wishes.recordedOn'), value: formatter.formatDate(newest.recordedOn, 'full') },
          { label: t('wishes.deputy'), value: describeDeputy(careWishes, t, formatter) },
        ]}
      />
      {listWishTopics(careWishes).map((topic) => (
        <WishCard key={topic.current[0].id} topic={topic} />
      ))}
      <View className="flex-row items-center gap-gap px-1">
        <Icon icon={Lock} color="muted" size={20} />
        <View className="flex-1">
          <Text variant="caption" color="muted">
            {t('wishes.footnote')}
          </Text>
          <Text variant="caption" color="muted">
            {t('lastUpdated', { time: formatter.formatDayAndTime(fetchedAt) })}
          </Text>
        </View>
      </View>
    </>
  );
}

export function CareWishesScreen({ route }: ScreenProps<'CareWishes'>): ReactElement {
  const { profile } = route.params;
  const { t } = useTranslation('clinical');
  const { cache, query } = useClinicalCache(profile.id);
  return (
    <Screen title={t('wishes.title')} profileName={profile.name}>
      {cache?.data ? <CareWishList data={cache.data} /> : <CacheFallback query={query} />}
    </Screen>
  );
}

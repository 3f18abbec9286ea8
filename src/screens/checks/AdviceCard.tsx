import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CheckBand } from '../../../server/src/domain/records';
import { Card } from '../../components/Card';
import { Icon, type IconComponent } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { Assessment } from '../../lib/checks/assessment';
import { TOPIC_ICONS } from './checkIcons';

interface AdviceItemProps {
  icon: IconComponent;
  title: string;
  message: string;
  className?: string;
}

function AdviceItem({ icon, title, message, className = '' }: AdviceItemProps): ReactElement {
  return (
    <View className={`gap-1 ${className}`}>
      <View className="flex-row items-center gap-1.5">
        <Icon icon={icon} size={20} />
        <Text weight="medium" className="flex-1">
          {title}
        </Text>
      </View>
      <Text>{message}</Text>
    </View>
  );
}

export function AdviceCard({
  band,
  assessment,
}: {
  band: CheckBand;
  assessment: Assessment;
}): ReactElement {
  const { t } = useTranslation('checks');
  const { flaggedTopics, focusTopic, recommendsConsultation } = assessment;
  return (
    <Card className="gap-3">
      <Text role="heading" variant="heading">
        {t('advice.title')}
      </Text>
      <Text>{t(`bands.${band}.advice`)}</Text>
      <AdviceItem
        icon={Lightbulb}
        title={t('advice.tryTitle')}
        message={focusTopic ? t(`topics.${focusTopic}.action`) : t('advice.keepGoing')}
        className="rounded-control bg-accentTint p-3.5"
      />
      {recommendsConsultation && (
        <AdviceItem
          icon={MessageCircle}
          title={t('advice.consultTitle')}
          message={t('advice.consult')}
          className="rounded-control bg-warningTint p-3.5"
        />
      )}
      {flaggedTopics.map((topic) => (
        <AdviceItem
          key={topic}
          icon={TOPIC_ICONS[topic]}
          title={t(`topics.${topic}.name`)}
          message={t(`topics.${topic}.advice`)}
        />
      ))}
      <Text variant="caption" color="muted">
        {t('advice.disclaimer')}
      </Text>
    </Card>
  );
}

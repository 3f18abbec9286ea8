import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import type { Assessment, DomainScore } from '../../lib/checks/assessment';
import { useTheme } from '../../themes/ThemeProvider';

function DomainRow({
  domain,
  riskCount,
  itemCount,
  isFlagged,
}: DomainScore & { isFlagged: boolean }): ReactElement {
  const { t } = useTranslation('checks');
  const { isStacked } = useTheme();
  const name = t(`topics.${domain}.name`);
  const countText = `${riskCount} / ${itemCount}`;
  const riskColor = isFlagged ? 'bg-warningFill' : 'bg-inputBorder';
  return (
    <View
      accessible
      role="img"
      aria-label={[
        t('result.domainSummary', { name, riskCount, itemCount }),
        isFlagged ? t('result.flagged') : '',
      ].join(' ')}
      className="min-h-8 flex-row flex-wrap items-center gap-x-gap"
    >
      <Text className={isStacked ? 'w-full' : 'w-[32%]'}>{name}</Text>
      <View className="flex-1 flex-row gap-1">
        {Array.from({ length: itemCount }, (_, index) => (
          <View
            key={index}
            className={`h-2.5 flex-1 rounded-full ${index < riskCount ? riskColor : 'bg-border'}`}
          />
        ))}
      </View>
      <View className="min-w-[68px] items-end">
        {isFlagged ? (
          <Badge tone="warning" label={t('result.flagged')} />
        ) : (
          <Text variant="caption" color="muted">
            {countText}
          </Text>
        )}
      </View>
    </View>
  );
}

export function DomainCard({ assessment }: { assessment: Assessment }): ReactElement {
  const { t } = useTranslation('checks');
  const { domainScores, flaggedTopics } = assessment;
  return (
    <Card className="gap-1">
      <Text role="heading" variant="heading" className="pb-1">
        {t('result.domains')}
      </Text>
      {domainScores.map((score) => (
        <DomainRow key={score.domain} {...score} isFlagged={flaggedTopics.includes(score.domain)} />
      ))}
      {flaggedTopics.includes('overall') && (
        <View className="min-h-8 flex-row flex-wrap items-center justify-between gap-x-gap">
          <Text>{t('topics.overall.name')}</Text>
          <Badge tone="warning" label={t('result.flagged')} />
        </View>
      )}
    </Card>
  );
}

import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CHECK_DEFINITIONS } from '../../../server/src/domain/checks';
import { getLocalDate } from '../../../server/src/domain/dates';
import { getNextCheckAwardDate, POINTS_BY_REASON } from '../../../server/src/domain/points';
import type { CheckKind, CheckResult, Profile } from '../../../server/src/domain/records';
import { Badge } from '../../components/Badge';
import { Card, Divider } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { useTheme } from '../../themes/ThemeProvider';
import { BandBadge } from './BandBadge';
import { KIND_ICONS } from './checkIcons';
import { StartCheckButtons } from './StartCheckButtons';

const QUESTIONS_PER_MINUTE = 5;

interface CheckCardProps {
  profile: Profile;
  kind: CheckKind;
  /** Of all kinds, oldest first. */
  results: CheckResult[];
}

export function CheckCard({ profile, kind, results }: CheckCardProps): ReactElement {
  const { t } = useTranslation('checks');
  const navigation = useNavigation();
  const { isStacked } = useTheme();
  const { formatDate, formatDay } = useFormatter();
  const today = useToday();
  const questionCount = CHECK_DEFINITIONS[kind].items.length;
  const lastResult = results.filter((result) => result.kind === kind).at(-1);
  const awardDate = getNextCheckAwardDate(results, kind, today);
  const points = POINTS_BY_REASON.checkDone;
  return (
    <Card className="gap-gap">
      <View className="flex-row items-center gap-3">
        {!isStacked && <IconTile icon={KIND_ICONS[kind]} />}
        <View className="flex-1">
          <Text role="heading" variant="heading">
            {t(`kinds.${kind}.name`)}
          </Text>
          <Text variant="caption" color="muted">
            {t('list.duration', {
              questionCount,
              minutes: Math.round(questionCount / QUESTIONS_PER_MINUTE),
            })}
          </Text>
        </View>
      </View>
      <Text color="muted">{t(`kinds.${kind}.purpose`)}</Text>
      <View className="flex-row flex-wrap gap-1.5">
        <Badge icon={UserRound} label={t(`kinds.${kind}.audience`)} />
        {awardDate === today ? (
          <Badge icon={Award} tone="accent" label={t('list.earnsNow', { points })} />
        ) : (
          <Badge
            icon={Award}
            label={t('list.earnsFrom', { points, date: formatDate(awardDate, 'day') })}
          />
        )}
      </View>
      {lastResult && (
        <View>
          <Divider />
          <ListRow
            title={t('list.history')}
            subtitle={t('list.lastTaken', { date: formatDay(getLocalDate(lastResult.takenAt)) })}
            trailing={<BandBadge band={lastResult.band} />}
            onPress={() => navigation.navigate('CheckHistory', { profile, kind })}
          />
        </View>
      )}
      <StartCheckButtons profile={profile} kind={kind} isDue={awardDate === today} />
    </Card>
  );
}

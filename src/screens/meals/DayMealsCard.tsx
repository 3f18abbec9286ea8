import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getLocalTime } from '../../../server/src/domain/dates';
import { POINTS_BY_REASON } from '../../../server/src/domain/points';
import type { LocalDate, Meal, MealType, Profile } from '../../../server/src/domain/records';
import { Button } from '../../components/Button';
import { Divider, RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import { listMealSlots } from '../../lib/meals/mealSlots';
import { SyncBadge } from '../sync/SyncBadge';
import { MEAL_ICONS } from './mealIcons';

/** The form shows the whole text. */
const MAX_DESCRIPTION_LINES = 4;

function MealRow({ meal, onPress }: { meal: Meal; onPress(): void }): ReactElement {
  const { t } = useTranslation('meals');
  const { formatTime, formatNumber } = useFormatter();
  const time = formatTime(getLocalTime(meal.eatenAt));
  return (
    <ListRow
      icon={MEAL_ICONS[meal.mealType]}
      tone="warning"
      title={t(`types.${meal.mealType}`)}
      onPress={onPress}
    >
      <Text numberOfLines={MAX_DESCRIPTION_LINES} className="max-w-full">
        {meal.description}
      </Text>
      <Text variant="caption" color="muted">
        {meal.waterMl ? t('day.timeAndWater', { time, volume: formatNumber(meal.waterMl) }) : time}
      </Text>
      <SyncBadge resource="meals" id={meal.id} />
    </ListRow>
  );
}

function EmptySlotRow({ mealType, onAdd }: { mealType: MealType; onAdd(): void }): ReactElement {
  const { t } = useTranslation(['meals', 'common']);
  const name = t(`types.${mealType}`);
  return (
    <ListRow
      icon={MEAL_ICONS[mealType]}
      tone="neutral"
      title={name}
      subtitle={t('day.notRecorded')}
      trailing={
        <Button
          variant="tinted"
          icon={Plus}
          label={t('common:actions.add')}
          accessibilityLabel={t('day.addType', { type: name })}
          onPress={onAdd}
        />
      }
    />
  );
}

interface DayMealsCardProps {
  profile: Profile;
  date: LocalDate;
  meals: readonly Meal[];
}

export function DayMealsCard({ profile, date, meals }: DayMealsCardProps): ReactElement {
  const { t } = useTranslation('meals');
  const navigation = useNavigation();
  const { formatDay } = useFormatter();
  return (
    <RowCard>
      <View className="pt-2.5">
        <Text role="heading" variant="heading">
          {t('day.title', { day: formatDay(date) })}
        </Text>
        {meals.length === 0 && (
          <Text variant="caption" color="muted">
            {t('day.emptyHint', { points: POINTS_BY_REASON.mealLogged })}
          </Text>
        )}
      </View>
      {listMealSlots(meals).map(({ mealType, meal }, index) => (
        <Fragment key={meal?.id ?? mealType}>
          {index > 0 && <Divider />}
          {meal ? (
            <MealRow
              meal={meal}
              onPress={() => navigation.navigate('MealForm', { profile, meal })}
            />
          ) : (
            <EmptySlotRow
              mealType={mealType}
              onAdd={() => navigation.navigate('MealForm', { profile, date, mealType })}
            />
          )}
        </Fragment>
      ))}
    </RowCard>
  );
}

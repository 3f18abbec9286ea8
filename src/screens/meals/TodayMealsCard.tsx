import { useNavigation } from '@react-navigation/native';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MEAL_TYPES, type Meal, type Profile } from '../../../server/src/domain/records';
import { QueryFallback } from '../../components/QueryFallback';
import { ShortcutCard } from '../../components/ShortcutCard';
import { Text } from '../../components/Text';
import { useMeals } from '../../hooks/records/useMeals';
import { useToday } from '../../hooks/useToday';
import { SyncBadge } from '../sync/SyncBadge';

export function TodayMealsCard({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation(['meals', 'common', 'home']);
  const navigation = useNavigation();
  const today = useToday();
  const query = useMeals(profile.id, { from: today, to: today });
  if (!query.data) return <QueryFallback queries={[query]} />;

  function describeMeals(meals: Meal[]): string {
    const loggedTypes = MEAL_TYPES.filter((type) => meals.some((meal) => meal.mealType === type));
    const names = loggedTypes.map((type) => t(`types.${type}`));
    return names.length > 0 ? names.join(t('home.separator')) : t('home:notRecorded');
  }

  const latestMeal = query.data.at(-1);
  return (
    <ShortcutCard
      icon={Utensils}
      tone="warning"
      caption={t('home.caption')}
      onOpen={() =>
        navigation.navigate('Tabs', { screen: 'Records', params: { segment: 'meals' } })
      }
      addLabel={t('common:addRecord.meals')}
      onAdd={() => navigation.navigate('MealForm', { profile })}
    >
      <Text weight="medium">{describeMeals(query.data)}</Text>
      {latestMeal && <SyncBadge resource="meals" id={latestMeal.id} className="mt-1" />}
    </ShortcutCard>
  );
}

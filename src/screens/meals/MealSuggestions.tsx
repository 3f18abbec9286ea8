import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { MealType } from '../../../server/src/domain/records';
import { Text } from '../../components/Text';
import { FieldLabel } from '../../components/TextField';
import { useMealPages } from '../../hooks/records/useMeals';
import { suggestDescriptions } from '../../lib/meals/suggestions';

interface MealSuggestionsProps {
  profileId: string;
  mealType: MealType;
  typedText: string;
  onSelect(description: string): void;
}

export function MealSuggestions({
  profileId,
  mealType,
  typedText,
  onSelect,
}: MealSuggestionsProps): ReactElement | null {
  const { t } = useTranslation('meals');
  const { data: recentMeals = [] } = useMealPages(profileId);
  const suggestions = suggestDescriptions(recentMeals, mealType, typedText);
  if (suggestions.length === 0) return null;
  return (
    <View className="gap-1.5">
      <FieldLabel label={t('form.suggestions')} />
      <View className="flex-row flex-wrap gap-2">
        {suggestions.map((description) => {
          const isSelected = description === typedText;
          return (
            <Pressable
              key={description}
              role="button"
              onPress={() => onSelect(description)}
              className={`min-h-touch max-w-full justify-center rounded-3xl px-4 py-1.5 active:opacity-70 ${isSelected ? 'bg-accentTint' : 'bg-background'}`}
            >
              <Text color={isSelected ? 'accent' : 'text'} numberOfLines={2}>
                {description}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

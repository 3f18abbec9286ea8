import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { getLocalDate, listDates } from '../../../server/src/domain/dates';
import type { LocalDate, Meal } from '../../../server/src/domain/records';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import type { DateRange } from '../../lib/storage/types';

const MAX_DOT_COUNT = 3;
/** Seven days must fit side by side at any text size. */
const MAX_TEXT_SCALE = 1.15;

interface WeekStripProps {
  range: DateRange;
  meals: readonly Meal[];
  selectedDate: LocalDate;
  onSelect(date: LocalDate): void;
}

/** Seven days to choose from, each with one dot per meal. */
export function WeekStrip({ range, meals, selectedDate, onSelect }: WeekStripProps): ReactElement {
  const { t } = useTranslation('meals');
  const { formatDate, formatDay } = useFormatter();
  const today = useToday();
  return (
    <View role="tablist" aria-label={t('week.label')} className="-mx-2 -mb-1 flex-row">
      {listDates(range.from, range.to).map((date) => {
        const count = meals.filter((meal) => getLocalDate(meal.eatenAt) === date).length;
        const isSelected = date === selectedDate;
        const fill = isSelected ? 'bg-accent' : 'bg-background';
        const border = date === today ? 'border-accent' : 'border-transparent';
        return (
          <Pressable
            key={date}
            role="tab"
            aria-selected={isSelected}
            aria-label={t('week.day', { day: formatDay(date), count })}
            onPress={() => onSelect(date)}
            className="flex-1 items-center gap-1 active:opacity-70"
          >
            <Text variant="caption" color="muted" maxScale={MAX_TEXT_SCALE}>
              {formatDate(date, 'weekday')}
            </Text>
            {/* Yoga applies an aspect ratio before a maximum width, so they need separate views. */}
            <View className="w-11/12 max-w-[42px]">
              <View
                className={`aspect-square w-full items-center justify-center rounded-full border-2 ${fill} ${border}`}
              >
                <Text
                  weight="medium"
                  color={isSelected ? 'onAccent' : 'text'}
                  maxScale={MAX_TEXT_SCALE}
                >
                  {Number(date.slice(8))}
                </Text>
              </View>
            </View>
            <View className="h-2 flex-row items-center gap-[3px]">
              {Array.from({ length: Math.min(count, MAX_DOT_COUNT) }, (_, index) => (
                <View key={index} className="size-1.5 rounded-full bg-accent" />
              ))}
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

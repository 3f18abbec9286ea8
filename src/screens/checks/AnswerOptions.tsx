import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { Question } from './useQuestions';

interface AnswerOptionsProps {
  question: Question;
  selectedOption: number | undefined;
  onSelect(option: number): void;
}

export function AnswerOptions({
  question,
  selectedOption,
  onSelect,
}: AnswerOptionsProps): ReactElement {
  const height = question.options.length > 3 ? 'min-h-14' : 'min-h-[76px]';
  return (
    <View role="radiogroup" aria-label={question.text} className="gap-gap">
      {question.options.map((label, option) => {
        const isSelected = option === selectedOption;
        const colors = isSelected ? 'border-accent bg-accentTint' : 'border-surface bg-surface';
        return (
          <Pressable
            key={label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(option)}
            className={`flex-row items-center gap-3 rounded-card border-[3px] px-4 py-2 active:opacity-70 ${height} ${colors}`}
          >
            <Icon
              icon={isSelected ? CircleCheck : Circle}
              color={isSelected ? 'accent' : 'muted'}
              size={30}
            />
            <Text variant="title" color={isSelected ? 'accent' : 'text'} className="flex-1">
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

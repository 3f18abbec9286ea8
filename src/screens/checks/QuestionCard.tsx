import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../themes/ThemeProvider';
import { TOPIC_ICONS } from './checkIcons';
import type { Question } from './useQuestions';

interface QuestionCardProps {
  question: Question;
  positionText: string;
}

/** Mounted anew for each question; takes the screen reader's focus once it has a layout. */
export function QuestionCard({ question, positionText }: QuestionCardProps): ReactElement {
  const { screenReader } = useServices();
  const { isStacked } = useTheme();
  const cardRef = useRef<View>(null);
  return (
    <View
      ref={cardRef}
      accessible
      role="heading"
      aria-label={`${positionText} ${question.text}`}
      onLayout={() => cardRef.current && screenReader.moveFocus(cardRef.current)}
      // The minimum height keeps the options in one position from question to question.
      className={`gap-3 rounded-card bg-surface p-5 ${question.options.length > 2 ? '' : 'min-h-[260px]'}`}
    >
      {!isStacked && <IconTile icon={TOPIC_ICONS[question.domain]} />}
      <Text variant="question">{question.text}</Text>
    </View>
  );
}

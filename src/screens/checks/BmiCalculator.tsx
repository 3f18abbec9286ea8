import Calculator from 'lucide-react-native/icons/calculator';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EqualColumns } from '../../components/AdaptiveRow';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { calculateBmi, UNDERWEIGHT_BMI } from '../../lib/checks/bmi';

/** Answers the BMI question from a height and a weight, neither of which is stored. */
export function BmiCalculator({
  onResult,
}: {
  onResult(isUnderweight: boolean): void;
}): ReactElement {
  const { t } = useTranslation('checks');
  const [isOpen, setIsOpen] = useState(false);
  const [texts, setTexts] = useState({ height: '', weight: '' });
  const bmi = calculateBmi(texts.height, texts.weight);

  function changeTexts(newTexts: typeof texts): void {
    setTexts(newTexts);
    const newBmi = calculateBmi(newTexts.height, newTexts.weight);
    if (newBmi !== null) onResult(newBmi < UNDERWEIGHT_BMI);
  }

  if (!isOpen) {
    return (
      <Button
        variant="surface"
        icon={Calculator}
        label={t('bmi.open')}
        onPress={() => setIsOpen(true)}
      />
    );
  }
  return (
    <Card className="gap-gap">
      <EqualColumns>
        <TextField
          autoFocus
          label={t('bmi.height')}
          unit="cm"
          inputMode="decimal"
          value={texts.height}
          onChangeText={(height) => changeTexts({ ...texts, height })}
        />
        <TextField
          label={t('bmi.weight')}
          unit="kg"
          inputMode="decimal"
          value={texts.weight}
          onChangeText={(weight) => changeTexts({ ...texts, weight })}
        />
      </EqualColumns>
      <Text
        aria-live="polite"
        weight={bmi === null ? 'regular' : 'medium'}
        color={bmi === null ? 'muted' : 'accent'}
      >
        {bmi === null
          ? t('bmi.hint')
          : t(bmi < UNDERWEIGHT_BMI ? 'bmi.below' : 'bmi.notBelow', { bmi: bmi.toFixed(1) })}
      </Text>
    </Card>
  );
}

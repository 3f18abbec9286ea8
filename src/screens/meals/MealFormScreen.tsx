import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MEAL_TYPES } from '../../../server/src/domain/records';
import { Button } from '../../components/Button';
import { Card, RowCard } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import { TimestampRows } from '../../components/TimestampRows';
import type { ScreenProps } from '../../navigation/stack';
import { WaterPresets } from '../vitals/WaterPresets';
import { MealSuggestions } from './MealSuggestions';
import { useMealForm } from './useMealForm';

export function MealFormScreen({ route }: ScreenProps<'MealForm'>): ReactElement {
  const { profile, meal } = route.params;
  const { t } = useTranslation(['meals', 'common', 'vitals']);
  const { form, selectMealType, selectEatenAt, deleteMeal } = useMealForm(route.params);
  const { mealType, description, waterMl, eatenAt } = form.values;
  const setDescription = (text: string): void => form.setValue('description', text);
  const setWater = (text: string): void => form.setValue('waterMl', text);

  return (
    <Screen
      title={t(meal ? 'form.editTitle' : 'form.addTitle')}
      dismissal="close"
      profileName={profile.name}
      footer={<Button isLarge label={t('common:actions.save')} onPress={form.submit} />}
    >
      <SegmentedControl
        label={t('form.typeLabel')}
        options={MEAL_TYPES.map((value) => ({ value, label: t(`types.${value}`) }))}
        value={mealType}
        onChange={selectMealType}
      />
      <Card className="gap-gap">
        <TextField
          multiline
          label={t('form.description')}
          placeholder={t('form.descriptionPlaceholder')}
          value={description}
          error={form.getError('description')}
          onChangeText={setDescription}
        />
        {!meal && (
          <MealSuggestions
            profileId={profile.id}
            mealType={mealType}
            typedText={description}
            onSelect={setDescription}
          />
        )}
      </Card>
      <RowCard>
        <TimestampRows value={eatenAt} error={form.getError('eatenAt')} onChange={selectEatenAt} />
      </RowCard>
      <Card className="gap-gap">
        <TextField
          keyboardType="number-pad"
          label={t('common:optionalLabel', { label: t('form.water') })}
          unit={t('vitals:units.water')}
          hint={t('form.waterHint')}
          value={waterMl}
          error={form.getError('waterMl')}
          onChangeText={setWater}
        />
        <WaterPresets value={waterMl} onSelect={setWater} />
      </Card>
      {meal && (
        <Button
          variant="danger"
          icon={Trash2}
          label={t('form.delete')}
          onPress={() => void deleteMeal()}
        />
      )}
    </Screen>
  );
}

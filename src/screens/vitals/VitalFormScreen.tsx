import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { VitalType } from '../../../server/src/domain/records';
import { Button } from '../../components/Button';
import { Card, Divider, RowCard } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { TimestampRows } from '../../components/TimestampRows';
import type { ScreenProps } from '../../navigation/stack';
import { BloodPressureFields } from './BloodPressureFields';
import { useVitalForm } from './useVitalForm';
import { VitalAdviceDialog } from './VitalAdviceDialog';
import { VitalTypePicker } from './VitalTypePicker';
import { VitalValueField } from './VitalValueField';

export function VitalFormScreen({ route }: ScreenProps<'VitalForm'>): ReactElement {
  const { profile, type: fixedType, vital } = route.params;
  const { t } = useTranslation(['vitals', 'common']);
  const { form, advice, dismissAdvice, deleteVital } = useVitalForm(route.params);
  const { type, measuredAt, note } = form.values;
  // The keypad could cover the type picker, so it opens only once the type is settled.
  const [isTypeChosen, setIsTypeChosen] = useState(fixedType !== undefined);
  const isNew = !vital;
  const addTitle = fixedType ? t(`addType.${fixedType}`) : t('form.addTitle');
  const ValueFields = type === 'bpSys_bpDia' ? BloodPressureFields : VitalValueField;

  function selectType(newType: VitalType): void {
    form.setValue('type', newType);
    setIsTypeChosen(true);
  }

  return (
    <Screen
      title={isNew ? addTitle : t('form.editTitle')}
      dismissal="close"
      profileName={profile.name}
      footer={<Button isLarge label={t('common:actions.save')} onPress={form.submit} />}
    >
      {isNew && !fixedType && <VitalTypePicker value={type} onChange={selectType} />}
      <Card className="gap-gap">
        <ValueFields
          key={isTypeChosen ? type : 'unchosen'}
          autoFocus={isTypeChosen}
          form={form}
          profileId={profile.id}
          isNew={isNew}
        />
      </Card>
      <RowCard>
        <TimestampRows
          value={measuredAt}
          error={form.getError('measuredAt')}
          onChange={(value) => form.setValue('measuredAt', value)}
        />
        <Divider />
        <View className="py-2.5">
          <TextField
            multiline
            label={t('common:optionalLabel', { label: t('form.note') })}
            placeholder={t('form.notePlaceholder')}
            value={note}
            error={form.getError('note')}
            onChangeText={(text) => form.setValue('note', text)}
          />
        </View>
      </RowCard>
      {!isNew && (
        <Button
          variant="danger"
          icon={Trash2}
          label={t('form.delete')}
          onPress={() => void deleteVital()}
        />
      )}
      {advice && <VitalAdviceDialog advice={advice} onDismiss={dismissAdvice} />}
    </Screen>
  );
}

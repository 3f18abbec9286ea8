import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card, Divider, RowCard } from '../../components/Card';
import { ChipGroup } from '../../components/Chip';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { TimestampRows } from '../../components/TimestampRows';
import { VITAL_DISPLAY_ORDER } from '../../lib/vitals/vitalTypes';
import type { ScreenProps } from '../../navigation/stack';
import { BloodPressureFields } from './BloodPressureFields';
import { LastReading } from './LastReading';
import { useVitalForm } from './useVitalForm';
import { useVitalText } from './useVitalText';
import { VitalAdviceDialog } from './VitalAdviceDialog';
import { VitalValueField } from './VitalValueField';

export function VitalFormScreen({ route }: ScreenProps<'VitalForm'>): ReactElement {
  const { profile, type: fixedType, vital } = route.params;
  const { t } = useTranslation(['vitals', 'common']);
  const { getName } = useVitalText();
  const { form, advice, dismissAdvice, deleteVital } = useVitalForm(route.params);
  const { type, measuredAt, note } = form.values;
  const isNew = !vital;
  const addTitle = fixedType ? t(`addType.${fixedType}`) : t('form.addTitle');
  const ValueFields = type === 'bpSys_bpDia' ? BloodPressureFields : VitalValueField;

  return (
    <Screen
      title={isNew ? addTitle : t('form.editTitle')}
      dismissal="close"
      profileName={profile.name}
      footer={<Button isLarge label={t('common:actions.save')} onPress={form.submit} />}
    >
      {isNew && !fixedType && (
        <ChipGroup
          label={t('form.typeLabel')}
          options={VITAL_DISPLAY_ORDER.map((value) => ({ value, label: getName(value) }))}
          value={type}
          onChange={(value) => form.setValue('type', value)}
        />
      )}
      <Card className="gap-gap">
        <ValueFields form={form} isNew={isNew} />
        {isNew && <LastReading profileId={profile.id} type={type} />}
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

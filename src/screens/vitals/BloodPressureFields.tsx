import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { DIASTOLIC_LIMITS, VITAL_LIMITS } from '../../../server/src/domain/vitals';
import { EqualColumns } from '../../components/AdaptiveRow';
import { FieldError, TextField } from '../../components/TextField';
import type { Form } from '../../hooks/forms/useForm';
import { isNumberComplete, type VitalFormValues } from '../../lib/vitals/vitalForm';
import { LastReading } from './LastReading';

interface BloodPressureFieldsProps {
  form: Form<VitalFormValues>;
  profileId: string;
  /** A new record shows the last reading and takes a pulse. */
  isNew: boolean;
  autoFocus: boolean;
}

export function BloodPressureFields({
  form,
  profileId,
  isNew,
  autoFocus,
}: BloodPressureFieldsProps): ReactElement {
  const { t } = useTranslation(['vitals', 'common']);
  const diastolicRef = useRef<TextInput>(null);
  const pulseRef = useRef<TextInput>(null);
  const { value1, value2, pulse } = form.values;
  const systolicError = form.getError('value1');
  const diastolicError = form.getError('value2');
  const isOrderError = systolicError === t('common:issues.systolicNotAboveDiastolic');
  const fieldProps = {
    isLarge: true,
    keyboardType: 'number-pad',
    unit: t('units.bpSys_bpDia'),
  } as const;
  const nameError = (field: string, message: string | undefined): string | undefined =>
    message && t('form.fieldError', { field, message });

  function changeSystolic(text: string): void {
    form.setValue('value1', { ...value1, bpSys_bpDia: text });
    if (value2 === '' && isNumberComplete(text, VITAL_LIMITS.bpSys_bpDia))
      diastolicRef.current?.focus();
  }

  function changeDiastolic(text: string): void {
    form.setValue('value2', text);
    if (pulse === '' && isNumberComplete(text, DIASTOLIC_LIMITS)) pulseRef.current?.focus();
  }

  return (
    <>
      <EqualColumns>
        <TextField
          {...fieldProps}
          autoFocus={autoFocus}
          label={t('form.systolic')}
          value={value1.bpSys_bpDia ?? ''}
          isInvalid={Boolean(systolicError)}
          onChangeText={changeSystolic}
        />
        <TextField
          {...fieldProps}
          ref={diastolicRef}
          label={t('form.diastolic')}
          value={value2}
          isInvalid={Boolean(diastolicError) || isOrderError}
          onChangeText={changeDiastolic}
        />
      </EqualColumns>
      <FieldError
        message={isOrderError ? systolicError : nameError(t('chart.systolic'), systolicError)}
      />
      <FieldError message={nameError(t('chart.diastolic'), diastolicError)} />
      {isNew && <LastReading profileId={profileId} type="bpSys_bpDia" />}
      {isNew && (
        <TextField
          ref={pulseRef}
          keyboardType="number-pad"
          label={t('common:optionalLabel', { label: t('form.pulse') })}
          unit={t('units.heartRate')}
          value={pulse}
          error={form.getError('pulse')}
          onChangeText={(text) => form.setValue('pulse', text)}
        />
      )}
    </>
  );
}

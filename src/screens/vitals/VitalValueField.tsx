import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../components/TextField';
import type { Form } from '../../hooks/forms/useForm';
import type { VitalFormValues } from '../../lib/vitals/vitalForm';
import { getFractionDigits } from '../../lib/vitals/vitalTypes';
import { LastReading } from './LastReading';
import { useVitalText } from './useVitalText';
import { WaterPresets } from './WaterPresets';

interface VitalValueFieldProps {
  form: Form<VitalFormValues>;
  profileId: string;
  isNew: boolean;
  autoFocus: boolean;
}

/** The field of every type that has a single value. */
export function VitalValueField({
  form,
  profileId,
  isNew,
  autoFocus,
}: VitalValueFieldProps): ReactElement {
  const { t } = useTranslation('vitals');
  const { getName, getUnit } = useVitalText();
  const { type, value1 } = form.values;
  const text = value1[type] ?? '';
  const hasHint = type === 'steps' || type === 'water' || type === 'spo2' || type === 'respRate';
  const setText = (newText: string): void =>
    form.setValue('value1', { ...value1, [type]: newText });
  return (
    <>
      <TextField
        isLarge
        autoFocus={autoFocus}
        keyboardType={getFractionDigits(type) > 0 ? 'decimal-pad' : 'number-pad'}
        label={getName(type)}
        unit={getUnit(type)}
        value={text}
        error={form.getError('value1')}
        hint={hasHint ? t(`form.hints.${type}`) : undefined}
        onChangeText={setText}
      />
      {type === 'water' && <WaterPresets value={text} onSelect={setText} />}
      {isNew && <LastReading profileId={profileId} type={type} />}
    </>
  );
}

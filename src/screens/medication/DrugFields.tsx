import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import type { Prescription } from '../../../server/src/domain/clinical';
import type { Profile } from '../../../server/src/domain/records';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { TextField } from '../../components/TextField';
import type { Form } from '../../hooks/forms/useForm';
import { useMedicationsByStatus } from '../../hooks/records/useMedications';
import { findSameDrug, getDosePerAdministration } from '../../lib/medication/prescriptions';
import type { MedicationValues } from './medicationSchema';
import { PrescriptionPicker } from './PrescriptionPicker';

interface DrugFieldsProps {
  form: Form<MedicationValues>;
  profile: Profile;
  medicationId: string;
  prescription: Prescription | null;
  onPrescriptionChange(prescription: Prescription): void;
}

export function DrugFields({
  form,
  profile,
  medicationId,
  prescription,
  onPrescriptionChange,
}: DrugFieldsProps): ReactElement {
  const { t } = useTranslation(['medication', 'common']);
  const doseTextRef = useRef<TextInput>(null);
  const currentMedications = useMedicationsByStatus(profile.id).data?.current ?? [];
  const otherMedications = currentMedications.filter(({ id }) => id !== medicationId);
  const sameDrug = findSameDrug(form.values.name, otherMedications);
  const uncopiedDose = prescription && !getDosePerAdministration(prescription) && prescription.dose;

  function fillFromPrescription(selected: Prescription): void {
    // The previous drug's amount must not stay beside the new name.
    form.setValue('doseText', getDosePerAdministration(selected) ?? '');
    form.setValue('name', selected.drugName);
    onPrescriptionChange(selected);
  }

  return (
    <Card className="gap-3">
      <PrescriptionPicker
        profile={profile}
        listedMedications={otherMedications}
        onSelect={fillFromPrescription}
      />
      <TextField
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        value={form.values.name}
        error={form.getError('name')}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={(text) => form.setValue('name', text)}
        onSubmitEditing={() => doseTextRef.current?.focus()}
      />
      {sameDrug && (
        <Banner icon={TriangleAlert} message={t('form.duplicate', { name: sameDrug.name })} />
      )}
      <TextField
        ref={doseTextRef}
        label={t('common:optionalLabel', { label: t('form.doseText') })}
        placeholder={t('form.doseTextPlaceholder')}
        value={form.values.doseText}
        error={form.getError('doseText')}
        hint={uncopiedDose ? t('prescription.doseNotCopied', { dose: uncopiedDose }) : undefined}
        returnKeyType="done"
        onChangeText={(text) => form.setValue('doseText', text)}
      />
    </Card>
  );
}

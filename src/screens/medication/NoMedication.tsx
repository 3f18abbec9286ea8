import { useNavigation } from '@react-navigation/native';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Profile } from '../../../server/src/domain/records';
import { Button, type ButtonVariant } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';

interface NoMedicationProps {
  profile: Profile;
  message: string;
  buttonVariant: ButtonVariant;
}

export function NoMedication({ profile, message, buttonVariant }: NoMedicationProps): ReactElement {
  const { t } = useTranslation('medication');
  const navigation = useNavigation();
  return (
    <EmptyState icon={Pill} tone="success" title={t('empty.title')} message={message}>
      <Button
        variant={buttonVariant}
        label={t('empty.add')}
        onPress={() => navigation.navigate('MedicationForm', { profile })}
      />
    </EmptyState>
  );
}

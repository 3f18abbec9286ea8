import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RELATIONS, SEXES } from '../../../server/src/domain/records';
import { Button } from '../../components/Button';
import { Card, RowCard } from '../../components/Card';
import { ChipGroup } from '../../components/Chip';
import { ChoiceRow } from '../../components/ChoiceRow';
import { DateRow } from '../../components/DateTimeRows';
import { LinkCodeField } from '../../components/LinkCodeField';
import { Screen } from '../../components/Screen';
import { FieldError, FieldLabel, TextField } from '../../components/TextField';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/stack';
import { DeleteProfileButton } from './DeleteProfileButton';
import { useProfileForm } from './useProfileForm';

const FAMILY_RELATIONS = RELATIONS.filter((relation) => relation !== 'self');
/** Where the picker opens, so that most users turn the year wheel only a little. */
const TYPICAL_BIRTH_DATE = '1950-01-01';

export function ProfileFormScreen({ route }: ScreenProps<'ProfileForm'>): ReactElement {
  const { profile } = route.params;
  const { t } = useTranslation(['profiles', 'common']);
  const today = useToday();
  const { form, closeForm } = useProfileForm(profile);
  const { values } = form;
  const markOptional = (label: string): string => t('common:optionalLabel', { label });
  return (
    <Screen
      dismissal="close"
      title={t(profile ? 'form.editTitle' : 'form.addTitle')}
      profileName={profile?.name}
      footer={
        <Button
          isLarge
          label={t('common:actions.save')}
          isBusy={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <Card className="gap-4">
        <TextField
          label={t('form.name')}
          value={values.name}
          error={form.getError('name')}
          onChangeText={(text) => form.setValue('name', text)}
        />
        {!profile?.isSelf && (
          <View className="gap-1.5">
            <FieldLabel label={t('form.relation')} />
            <ChipGroup
              isOnCard
              label={t('form.relation')}
              options={FAMILY_RELATIONS.map((value) => ({ value, label: t(`relations.${value}`) }))}
              value={values.relation}
              onChange={(relation) => form.setValue('relation', relation)}
            />
          </View>
        )}
      </Card>
      {!profile && (
        <RowCard>
          <ChoiceRow
            role="checkbox"
            title={t('form.consent')}
            subtitle={t('form.consentHint')}
            isChecked={values.hasConsent}
            onPress={() => form.setValue('hasConsent', !values.hasConsent)}
          />
          {form.getError('hasConsent') && (
            <View className="pb-2.5">
              <FieldError message={t('form.consentRequired')} />
            </View>
          )}
        </RowCard>
      )}
      <Card className="gap-1.5 pt-1.5">
        <DateRow
          prefersWheels
          label={markOptional(t('form.birthDate'))}
          value={values.birthDate}
          initialDate={TYPICAL_BIRTH_DATE}
          maximumDate={today}
          error={form.getError('birthDate')}
          onChange={(date) => form.setValue('birthDate', date)}
          onClear={() => form.setValue('birthDate', null)}
        />
        <FieldLabel label={markOptional(t('form.sex'))} />
        <ChipGroup
          isOnCard
          label={t('form.sex')}
          options={SEXES.map((value) => ({ value, label: t(`sexes.${value}`) }))}
          value={values.sex}
          onChange={(sex) => form.setValue('sex', sex)}
        />
      </Card>
      <Card>
        <LinkCodeField
          label={markOptional(t('form.linkCode'))}
          value={values.clinicalLinkCode}
          error={form.getError('clinicalLinkCode')}
          hint={t('form.linkCodeHint')}
          onChangeText={(text) => form.setValue('clinicalLinkCode', text)}
        />
      </Card>
      {profile && !profile.isSelf && (
        <DeleteProfileButton profile={profile} onDeleted={closeForm} />
      )}
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CHECK_DEFINITIONS } from '../../../server/src/domain/checks';
import type { CheckKind, Profile } from '../../../server/src/domain/records';
import { EqualColumns } from '../../components/AdaptiveRow';
import { Button } from '../../components/Button';
import { useConfirm } from '../../components/ConfirmProvider';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useShowError } from '../../hooks/forms/useFeedback';
import { useCheckDraft, useWriteCheckDraft } from '../../hooks/records/useCheckDraft';

interface StartCheckButtonsProps {
  profile: Profile;
  kind: CheckKind;
  /** Emphasizes the start button. */
  isDue: boolean;
}

export function StartCheckButtons({ profile, kind, isDue }: StartCheckButtonsProps): ReactElement {
  const { t } = useTranslation('checks');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showError = useShowError();
  const { data: draft = null } = useCheckDraft(profile.id, kind);
  const writeDraft = useWriteCheckDraft(profile.id, kind);
  const openFlow = (): void => navigation.navigate('CheckFlow', { profile, kind, draft });
  const getButtonLabels = (label: string): { label: string; accessibilityLabel: string } => ({
    label,
    accessibilityLabel: `${label}: ${t(`kinds.${kind}.name`)}`,
  });

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('draft.discardTitle'),
      message: t('draft.discardMessage'),
      confirmLabel: t('draft.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await writeDraft(null);
  }

  if (!draft) {
    return (
      <Button
        variant={isDue ? 'primary' : 'tinted'}
        {...getButtonLabels(t('list.start'))}
        onPress={openFlow}
      />
    );
  }
  const questionCount = CHECK_DEFINITIONS[kind].items.length;
  const progressText = t('draft.progress', { answerCount: draft.answers.length, questionCount });
  return (
    <>
      <Text variant="caption" weight="medium" color="accent">
        {progressText}
      </Text>
      <ProgressBar label={progressText} progress={draft.answers.length / questionCount} />
      <EqualColumns>
        <Button {...getButtonLabels(t('draft.resume'))} onPress={openFlow} />
        <Button
          variant="tinted"
          {...getButtonLabels(t('draft.discard'))}
          onPress={() => void confirmDiscard().catch(showError)}
        />
      </EqualColumns>
    </>
  );
}

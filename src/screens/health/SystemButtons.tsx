import Download from 'lucide-react-native/icons/download';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../components/Button';
import { useShowError } from '../../hooks/forms/useFeedback';
import { useServices } from '../../hooks/useServices';

type SystemButtonProps = Pick<ButtonProps, 'variant' | 'isLarge'>;

export function OpenSettingsButton(props: SystemButtonProps): ReactElement {
  const { t } = useTranslation('health');
  const { healthStore } = useServices();
  const showError = useShowError();
  return (
    <Button
      {...props}
      icon={ExternalLink}
      label={t(`actions.openSettings.${healthStore.kind}`)}
      onPress={() => void healthStore.openSettings().catch(showError)}
    />
  );
}

export function InstallButton(props: SystemButtonProps): ReactElement {
  const { t } = useTranslation('health');
  const { healthStore } = useServices();
  const showError = useShowError();
  return (
    <Button
      {...props}
      icon={Download}
      label={t('actions.install')}
      onPress={() => void healthStore.openInstallPage().catch(showError)}
    />
  );
}

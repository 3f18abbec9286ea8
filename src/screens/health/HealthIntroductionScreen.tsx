import { useMutation } from '@tanstack/react-query';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Eye from 'lucide-react-native/icons/eye';
import Heart from 'lucide-react-native/icons/heart';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppLogo } from '../../components/AppLogo';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card, RowCard } from '../../components/Card';
import { useConfirm } from '../../components/ConfirmProvider';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useShowError } from '../../hooks/forms/useFeedback';
import { useHealthSync, useHealthSyncStatus } from '../../hooks/records/useHealthSync';
import { useSelfProfile } from '../../hooks/records/useProfiles';
import type { ScreenProps } from '../../navigation/stack';
import { useVitalText } from '../vitals/useVitalText';
import { HEALTH_DISPLAY_ORDER } from './displayOrder';
import { HealthNotice } from './HealthNotice';
import { InstallButton } from './SystemButtons';
import { useHealthStoreName } from './useHealthLabels';

const ASSURANCES = [
  { key: 'readOnly', icon: Eye, tone: 'accent' },
  { key: 'storage', icon: ShieldCheck, tone: 'success' },
  { key: 'control', icon: ToggleRight, tone: 'warning' },
] as const;

function Illustration(): ReactElement {
  return (
    <View className="flex-row items-center justify-center gap-3 pb-1">
      <View className="size-16 items-center justify-center rounded-[18px] bg-dangerTint">
        <Icon icon={Heart} color="danger" size={34} />
      </View>
      <Icon icon={ArrowRight} color="muted" size={26} />
      <AppLogo size={64} />
    </View>
  );
}

export function HealthIntroductionScreen({
  navigation,
}: ScreenProps<'HealthIntroduction'>): ReactElement {
  const { t } = useTranslation('health');
  const { name } = useSelfProfile();
  const { availability } = useHealthSyncStatus();
  const healthSync = useHealthSync();
  const { getName } = useVitalText();
  const storeName = useHealthStoreName();
  const confirm = useConfirm();
  const connection = useMutation({
    mutationFn: () => healthSync.connect(),
    onError: useShowError(),
  });

  async function confirmAndConnect(): Promise<void> {
    const isOwnPhone = await confirm({
      title: t('introduction.ownerTitle', { name }),
      message: t('introduction.ownerMessage'),
      confirmLabel: t('introduction.ownerConfirm'),
      cancelLabel: t('introduction.ownerCancel'),
    });
    if (isOwnPhone) connection.mutate(undefined, { onSuccess: () => navigation.goBack() });
  }

  const footer = {
    available: (
      <Button
        isLarge
        label={t('introduction.continue')}
        isBusy={connection.isPending}
        onPress={() => void confirmAndConnect()}
      />
    ),
    updateRequired: <InstallButton isLarge />,
    unsupported: null,
  }[availability];

  return (
    <Screen title={storeName} dismissal="close" profileName={name} footer={footer}>
      {availability !== 'available' && <HealthNotice condition={availability} />}
      <Card className="gap-2">
        <Illustration />
        <Text role="heading" variant="heading" className="text-center">
          {t('introduction.heading')}
        </Text>
        <Text color="muted" className="text-center">
          {t('introduction.message', { store: storeName })}
        </Text>
        <View
          role="list"
          aria-label={t('introduction.typesHeading')}
          className="flex-row flex-wrap justify-center gap-1.5 pt-1"
        >
          {HEALTH_DISPLAY_ORDER.map((type) => (
            <View key={type} role="listitem" className="max-w-full">
              <Badge tone="accent" label={getName(type)} />
            </View>
          ))}
        </View>
      </Card>
      <RowCard>
        {ASSURANCES.map(({ key, icon, tone }) => (
          <ListRow
            key={key}
            icon={icon}
            tone={tone}
            title={t(`introduction.${key}`)}
            subtitle={t(`introduction.${key}Detail`, { store: storeName })}
          />
        ))}
      </RowCard>
    </Screen>
  );
}

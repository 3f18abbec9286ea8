import Hospital from 'lucide-react-native/icons/hospital';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Profile } from '../../../server/src/domain/records';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Text } from '../../components/Text';
import { getTabBarOverlap } from '../../navigation/TabBar';
import { LinkCodeForm } from './LinkCodeForm';
import { SummaryEntry } from './SummaryEntry';

const STEPS = ['ask', 'receive', 'keep'] as const;
/** Keeps the field's error and the button above the keyboard. */
const CARET_MARGIN = 140;

function LinkSteps(): ReactElement {
  const { t } = useTranslation('clinical');
  return (
    <Card className="gap-3">
      <Text role="heading" variant="heading">
        {t('link.helpTitle')}
      </Text>
      {STEPS.map((step, index) => (
        <View key={step} className="flex-row gap-3">
          <View className="size-7 items-center justify-center rounded-full bg-accentTint">
            <Text weight="bold" color="accent" maxScale={1}>
              {index + 1}
            </Text>
          </View>
          <Text className="flex-1">{t(`link.steps.${step}`)}</Text>
        </View>
      ))}
    </Card>
  );
}

interface LinkGuideProps {
  profile: Profile;
  /** The profile holds a code that the server no longer accepts. */
  isRevoked: boolean;
}

export function LinkGuide({ profile, isRevoked }: LinkGuideProps): ReactElement {
  const { t } = useTranslation('clinical');
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView bottomOffset={CARET_MARGIN} keyboardShouldPersistTaps="handled">
      <View
        className="gap-gap px-screen pb-screen"
        style={{ marginBottom: getTabBarOverlap(bottom) }}
      >
        <EmptyState
          icon={isRevoked ? Unlink : Hospital}
          tone={isRevoked ? 'warning' : 'accent'}
          title={t(isRevoked ? 'link.revokedTitle' : 'link.title')}
          message={t(isRevoked ? 'link.revokedMessage' : 'link.message')}
        >
          <LinkCodeForm profile={profile} />
        </EmptyState>
        <SummaryEntry profile={profile} />
        <LinkSteps />
      </View>
    </KeyboardAwareScrollView>
  );
}

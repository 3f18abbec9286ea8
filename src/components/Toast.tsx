import Award from 'lucide-react-native/icons/award';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import NativeToast, { type ToastConfig } from 'react-native-toast-message';

import { waitForNextFrame } from '../lib/nextFrame';
import { FLOATING_SHADOW } from '../themes/shadows';
import { Badge } from './Badge';
import { Button } from './Button';
import { Icon } from './Icon';
import { PopIn } from './PopIn';
import { Text } from './Text';

const KINDS = {
  success: { icon: CircleCheck, color: 'success', durationMs: 3_000 },
  info: { icon: Info, color: 'accent', durationMs: 7_000 },
  error: { icon: TriangleAlert, color: 'danger', durationMs: 7_000 },
} as const;
const ACTION_DURATION_MS = 10_000;
/** The height of the tab bar, and of a screen's footer button with its margin. */
const BOTTOM_BAR_HEIGHT = 68;
const SHADOW_MARGIN = 24;

interface ToastOptions {
  message: string;
  kind?: keyof typeof KINDS;
  earnedPoints?: number;
  action?: { label: string; onPress(): void };
}

export function showToast(options: ToastOptions): void {
  const { message, kind = 'success', action } = options;
  AccessibilityInfo.announceForAccessibility(message);
  const visibilityTime = action ? ACTION_DURATION_MS : KINDS[kind].durationMs;
  // The change that the toast reports is drawn first.
  void waitForNextFrame().then(() => {
    // Clears the previous toast's timer, which could otherwise fire before this one has rendered.
    hideToast();
    NativeToast.show({ visibilityTime, props: options });
  });
}

export function hideToast(): void {
  NativeToast.hide();
}

function ToastCard({
  message,
  kind = 'success',
  earnedPoints,
  action,
}: ToastOptions): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="w-full max-w-xl px-screen">
      <View
        role="status"
        className="min-h-16 flex-row flex-wrap items-center justify-end gap-gap rounded-card border border-border bg-surface px-4 py-2"
        style={FLOATING_SHADOW}
      >
        {/* Not `shrink`: Yoga gives a sole child that shrinks and grows no basis, so nothing wraps. */}
        <View className="min-h-touch max-w-full grow flex-row items-center gap-gap">
          <Icon icon={KINDS[kind].icon} color={KINDS[kind].color} size={26} />
          <Text weight="medium" className="shrink">
            {message}
          </Text>
        </View>
        {earnedPoints ? (
          <PopIn>
            <Badge tone="accent" icon={Award} label={t('pointsEarned', { points: earnedPoints })} />
          </PopIn>
        ) : null}
        {action && (
          <Button
            variant="tinted"
            label={action.label}
            // The toast's swipe would capture a tap that moves by more than 2 points.
            isCancelable={false}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

// The library keeps a hidden toast mounted, where screen readers would still find it.
const TOAST_CONFIG: ToastConfig = {
  app: ({ isVisible, props }) => (isVisible ? <ToastCard {...(props as ToastOptions)} /> : null),
};

/** Clips the toast above the bottom bar, whose taps it would take while it slides across. */
export function ToastHost(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 top-0 overflow-hidden"
      style={{ bottom: bottom + BOTTOM_BAR_HEIGHT }}
    >
      <NativeToast
        type="app"
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={SHADOW_MARGIN}
      />
    </View>
  );
}

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

/** Longer than a slow double tap, and shorter than reading a row and aiming at it. */
export const TAP_GUARD_DURATION_MS = 800;

interface TapGuardProps {
  /** Must change whenever another control can appear at the position of a previous one. */
  layoutKey: string;
  className?: string;
  children: ReactNode;
}

/**
 * Ignores touches for a moment after mounting and after each change of `layoutKey`. Such a touch
 * is the second half of a double tap, or was aimed at a control that has since moved.
 */
export function TapGuard({ layoutKey, className = '', children }: TapGuardProps): ReactElement {
  const [state, setState] = useState({ layoutKey, isSettled: false });
  // Set while rendering, so that no frame shows the new layout unguarded.
  if (state.layoutKey !== layoutKey) setState({ layoutKey, isSettled: false });

  useEffect(() => {
    const timer = setTimeout(() => setState({ layoutKey, isSettled: true }), TAP_GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [layoutKey]);

  return (
    <View
      collapsable={false}
      pointerEvents={state.isSettled ? undefined : 'none'}
      className={className}
    >
      {children}
    </View>
  );
}

/** Also guards the return to its screen, without rendering `children` again. */
export function ScreenTapGuard({ layoutKey, ...props }: TapGuardProps): ReactElement {
  return <TapGuard layoutKey={`${useIsFocused()} ${layoutKey}`} {...props} />;
}

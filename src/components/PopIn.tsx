import { useEffect, type ReactElement, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

/** Springs its content to full size on mount. Reanimated skips this under reduced motion. */
export function PopIn({ children }: { children: ReactNode }): ReactElement {
  const scale = useSharedValue(0.5);
  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }), [scale]);
  useEffect(() => {
    scale.set(withSpring(1, { duration: 450, dampingRatio: 0.5 }));
  }, [scale]);
  return <Animated.View style={style}>{children}</Animated.View>;
}

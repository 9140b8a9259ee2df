import type { ReactElement, ReactNode } from 'react';
import { useEffect, useState } from 'react';
import { Animated } from 'react-native';

import { useReducedMotion } from '../../shared/hooks/useReducedMotion';

const START_SCALE = 0.4;

/** Springs its child to full size when it mounts. With reduced motion the child just appears. */
export function PopIn({ children }: { children: ReactNode }): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(START_SCALE));

  useEffect(() => {
    const animation = Animated.spring(scale, {
      toValue: 1,
      speed: 24,
      bounciness: 12,
      useNativeDriver: true,
    });
    if (isMotionReduced) scale.setValue(1);
    else animation.start();
    return () => animation.stop();
  }, [scale, isMotionReduced]);

  return <Animated.View style={{ transform: [{ scale }] }}>{children}</Animated.View>;
}

import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo, Animated } from 'react-native';

const TRANSITION_DURATION_MS = 200;
const PULSE_DURATION_MS = 1800;

const ReducedMotionContext = createContext(true);

export function ReducedMotionProvider({ children }: { children: ReactNode }): ReactElement {
  const [isReduced, setIsReduced] = useState(true);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);
  return <ReducedMotionContext value={isReduced}>{children}</ReducedMotionContext>;
}

export function useReducedMotion(): boolean {
  return useContext(ReducedMotionContext);
}

/** A value that moves from `initialValue` to each `targetValue`, at once under reduced motion. */
export function useAnimatedTarget(targetValue: number, initialValue = targetValue): Animated.Value {
  const isReduced = useReducedMotion();
  const [value] = useState(() => new Animated.Value(isReduced ? targetValue : initialValue));
  useEffect(() => {
    if (isReduced) return value.setValue(targetValue);
    return startTransition(value, targetValue);
  }, [value, targetValue, isReduced]);
  return value;
}

/** A value that moves from `offset` to 0 each time `contentKey` changes. */
export function useSlideOffset(offset: number, contentKey: string): Animated.Value {
  const isReduced = useReducedMotion();
  const [value] = useState(() => new Animated.Value(0));
  useEffect(() => {
    if (isReduced) return value.setValue(0);
    value.setValue(offset);
    return startTransition(value, 0);
  }, [value, offset, contentKey, isReduced]);
  return value;
}

/** Returns the function that stops the transition. */
function startTransition(value: Animated.Value, toValue: number): () => void {
  const animation = Animated.timing(value, {
    toValue,
    duration: TRANSITION_DURATION_MS,
    useNativeDriver: true,
  });
  animation.start();
  return () => animation.stop();
}

export function usePulseScale(isActive: boolean): Animated.AnimatedInterpolation<number> {
  const isMotionReduced = useReducedMotion();
  const [phase] = useState(() => new Animated.Value(0));
  useEffect(() => {
    if (!isActive || isMotionReduced) return;
    const animation = Animated.loop(
      Animated.timing(phase, { toValue: 1, duration: PULSE_DURATION_MS, useNativeDriver: true }),
    );
    animation.start();
    return () => animation.reset();
  }, [phase, isActive, isMotionReduced]);
  return phase.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.86, 1] });
}

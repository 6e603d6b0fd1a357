import { motion } from '@rafta/tokens';
import { useEffect, useRef, useState } from 'react';
import { Animated, Platform } from 'react-native';

/** Follows `target` in a quick ease. Unlike Reanimated, it adds nothing to what a start loads. */
export function useEasedValue(target: number, initial = target): Animated.Value {
  const [value] = useState(() => new Animated.Value(initial));
  const headedFor = useRef(initial);
  useEffect(() => {
    if (headedFor.current === target) return;
    headedFor.current = target;
    const useNativeDriver = Platform.OS !== 'web';
    Animated.timing(value, { toValue: target, duration: motion.quick, useNativeDriver }).start();
  }, [value, target]);
  return value;
}

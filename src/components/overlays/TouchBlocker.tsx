import { useEffect, useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_WINDOW_MS = 400;

export interface TouchBlockerHandle {
  blockTouches: () => void;
}

/**
 * Covers the app for a moment after a tap. A fast action puts another button under the finger, such
 * as Complete after Start, and the second tap of a double tap must not press it.
 */
export function TouchBlocker({ ref }: { ref: Ref<TouchBlockerHandle> }): ReactElement | null {
  const [isBlocking, setIsBlocking] = useState(false);
  useImperativeHandle(ref, () => ({ blockTouches: () => setIsBlocking(true) }), []);

  useEffect(() => {
    if (!isBlocking) return;
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timer);
  }, [isBlocking]);

  return isBlocking ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}

import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  type Dispatch,
  type SetStateAction,
} from 'react';
import { AccessibilityInfo, BackHandler, Keyboard, Platform } from 'react-native';

/** The IDs of the open sheets and dialogs, bottom first, with their setter. */
export const ModalStackContext = createContext<[string[], Dispatch<SetStateAction<string[]>>]>([
  [],
  () => undefined,
]);

/**
 * Registers a sheet or dialog while it is mounted. Only the top one receives Android's Back, and
 * the others should hide from screen readers.
 */
export function useModalLayer(title: string, onBack: () => void): { isTop: boolean } {
  const id = useId();
  const [modalIds, setModalIds] = useContext(ModalStackContext);
  const isTop = modalIds[modalIds.length - 1] === id;
  const handleBack = useEffectEvent(onBack);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    setModalIds((ids) => [...ids, id]);
    return () => setModalIds((ids) => ids.filter((otherId) => otherId !== id));
  }, [id, setModalIds]);

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  useEffect(() => {
    if (!isTop || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isTop]);

  return { isTop };
}

import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import { SPACING } from '../../theme/metrics';
import { IconButton } from '../controls/IconButton';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { useModalLayer } from './modalStack';
import { SheetBody } from './SheetBody';
import { HANDLE_HEIGHT, SheetBackground, SheetHandle } from './SheetChrome';
import { useKeyboardHeight } from './useKeyboardHeight';
import { useOverlays } from './useOverlays';

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** Closing then asks before it discards the input. */
  isDirty?: boolean;
  /** A swipe or a tap outside then does not close the sheet. */
  isPersistent?: boolean;
  /** Stays above the scrolling body. The sheet then keeps its full height as results change. */
  searchField?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

const styles = StyleSheet.create({
  header: { paddingLeft: SPACING.lg, paddingRight: SPACING.md, paddingBottom: SPACING.xs },
  fixedPart: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});

function SheetLayer({
  title,
  onClose,
  isDirty,
  isPersistent,
  searchField,
  footer,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { askToDiscard } = useOverlays();
  const insets = useSafeAreaInsets();
  const [layerHeight, setLayerHeight] = useState(useWindowDimensions().height);
  // Android draws edge to edge, so on both platforms the sheet must make room for the keyboard.
  const keyboardHeight = useKeyboardHeight();
  const maxHeight = layerHeight - insets.top - SPACING.sm - HANDLE_HEIGHT - keyboardHeight;

  async function requestClose(): Promise<void> {
    if (!isDirty || (await askToDiscard())) onClose();
  }
  const { isTop } = useModalLayer(title, requestClose);

  return (
    <View
      style={StyleSheet.absoluteFill}
      collapsable={false}
      aria-hidden={!isTop}
      onAccessibilityEscape={requestClose}
      onLayout={(event) => setLayerHeight(event.nativeEvent.layout.height)}
    >
      <Animated.View
        entering={FadeIn}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          disabled={isPersistent}
          style={StyleSheet.absoluteFill}
          onPress={requestClose}
        />
      </Animated.View>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        bottomInset={keyboardHeight}
        enablePanDownToClose={!isDirty && !isPersistent}
        enableContentPanningGesture={false}
        onClose={onClose}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
      >
        <BottomSheetView>
          <View
            role="dialog"
            aria-label={title}
            style={{
              maxHeight,
              height: searchField ? maxHeight : undefined,
              paddingBottom: keyboardHeight > 0 ? 0 : insets.bottom,
            }}
          >
            <Row style={styles.header}>
              <Text
                role="heading"
                variant="title"
                numberOfLines={2}
                maxFontSizeMultiplier={1.2}
                grow
              >
                {title}
              </Text>
              <IconButton
                icon="close"
                variant="filled"
                label={t('common.close')}
                onPress={requestClose}
              />
            </Row>
            {searchField && <Column style={styles.fixedPart}>{searchField}</Column>}
            <SheetBody>{children}</SheetBody>
            {footer && (
              <Column gap="sm" style={styles.fixedPart}>
                {footer}
              </Column>
            )}
          </View>
        </BottomSheetView>
      </BottomSheet>
    </View>
  );
}

/** A bottom sheet above the tab bar. It is open while it is mounted. */
export function Sheet(props: SheetProps): ReactElement {
  return (
    <Portal>
      <SheetLayer {...props} />
    </Portal>
  );
}

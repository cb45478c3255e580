import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { SPACING } from '../theme/metrics';
import { getColor } from '../theme/theme';
import { IconButton } from './controls/IconButton';
import { Column, Row, SplitRow } from './Stack';
import { Text } from './Text';

/** The distance kept between the caret and the keyboard: the footer and a line of error text. */
const KEYBOARD_CLEARANCE = 130;

interface ScreenProps {
  title: string;
  /** A tab has a large title, no back button, and the tab bar below it. */
  isTab?: boolean;
  actions?: ReactNode;
  /** The main action. It stays at the bottom, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export const Background = styled.View`
  flex: 1;
  background-color: ${getColor('background')};
`;

const Footer = styled.View`
  gap: ${SPACING.sm}px;
  padding: ${SPACING.md}px ${SPACING.lg}px;
  background-color: ${getColor('surface')};
  border-top-width: 1px;
  border-top-color: ${getColor('separator')};
`;

const styles = StyleSheet.create({
  tabHeader: {
    minHeight: 60,
    alignContent: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
  },
  tabActions: { marginLeft: 'auto', marginVertical: SPACING.xs },
  stackHeader: { minHeight: 60, paddingHorizontal: SPACING.xs },
  content: {
    flexGrow: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xl,
  },
});

/** Owns the safe areas, the header and the footer. */
export function Screen({ title, isTab, actions, footer, children }: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;
  const paddingBottom = footer ? 0 : bottomInset;

  return (
    <Background
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom,
      }}
    >
      {isTab ? (
        <SplitRow gap="none" style={styles.tabHeader}>
          <Text role="heading" variant="display" maxFontSizeMultiplier={1.2}>
            {title}
          </Text>
          <Row gap="none" style={styles.tabActions}>
            {actions}
          </Row>
        </SplitRow>
      ) : (
        <Row gap="xs" style={styles.stackHeader}>
          <IconButton
            icon="chevron-back"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
          <Text role="heading" variant="heading" numberOfLines={2} grow>
            {title}
          </Text>
          {actions}
        </Row>
      )}
      <Column grow>{children}</Column>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <Footer style={{ paddingBottom: bottomInset + SPACING.md }}>{footer}</Footer>
        </KeyboardStickyView>
      )}
    </Background>
  );
}

/** The scrolling body of a `Screen`. It keeps the focused field above the keyboard. */
export function ScrollBody({ children }: PropsWithChildren): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

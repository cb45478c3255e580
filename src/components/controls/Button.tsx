import { Children, type PropsWithChildren, type ReactElement } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { TONES } from '../../theme/colors';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/metrics';
import { Icon, type IconName } from '../Icon';
import { Row } from '../Stack';
import { Text } from '../Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: TONES.primary,
  neutral: { foreground: 'text', background: 'surfaceMuted' },
  destructive: TONES.error,
} as const;

export type ButtonVariant = keyof typeof VARIANTS;

interface LabeledButtonProps extends Pick<TouchableProps, 'onPress' | 'disabled' | 'aria-label'> {
  label: string;
  icon?: IconName;
}

const ButtonFrame = styled(Touchable)`
  min-height: 52px;
  flex-direction: row;
  align-items: center;
  gap: ${SPACING.sm}px;
  padding: ${SPACING.sm}px ${SPACING.lg}px;
  border-radius: ${RADIUS.card}px;
`;

export function Button({
  label,
  icon,
  variant = 'primary',
  ...props
}: LabeledButtonProps & { variant?: ButtonVariant }): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = VARIANTS[variant];
  return (
    <ButtonFrame {...props} style={{ backgroundColor: colors[background] }}>
      {icon && <Icon name={icon} size={22} color={foreground} />}
      <Text variant="bodyStrong" color={foreground} align="center">
        {label}
      </Text>
    </ButtonFrame>
  );
}

const TextButtonFrame = styled(Touchable)`
  min-width: ${TOUCH_TARGET}px;
  max-width: 100%;
  flex-direction: row;
  align-items: center;
  gap: ${SPACING.xs}px;
`;

export function TextButton({ label, icon, ...props }: LabeledButtonProps): ReactElement {
  return (
    <TextButtonFrame {...props}>
      {icon && <Icon name={icon} size={18} color="primary" />}
      <Text variant="labelStrong" color="primary">
        {label}
      </Text>
    </TextButtonFrame>
  );
}

const ButtonSlot = styled.View`
  flex-grow: 1;
  min-width: 40%;
  max-width: 100%;
`;

/** Two buttons side by side, or one above the other when their labels are long. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  return (
    <Row wrap>{Children.map(children, (child) => child && <ButtonSlot>{child}</ButtonSlot>)}</Row>
  );
}

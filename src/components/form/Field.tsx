import type { ParseKeys } from 'i18next';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Children } from 'react';
import type { Control, FieldError, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/metrics';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

/** The narrowest window, at a font scale of 1, in which two fields fit side by side. */
const MIN_TWO_COLUMN_WIDTH = 360;

export interface FieldProps<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

interface FieldFrameProps {
  label: string;
  hint?: string;
  /** Its message is a catalog key. */
  error?: FieldError;
  /** The values of the placeholders in that message. */
  errorValues?: Record<string, string>;
  children: ReactNode;
}

/** A label above a control, with its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  errorValues,
  children,
}: FieldFrameProps): ReactElement {
  const { t } = useTranslation();
  const errorText = error && t(error.message as ParseKeys, { replace: errorValues });
  useAnnouncement(errorText && `${label}: ${errorText}`);
  return (
    <Column gap="xs">
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      {children}
      {error && (
        <Text role="alert" variant="caption" color="error">
          {errorText}
        </Text>
      )}
      {!error && hint !== undefined && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

export const FieldBox = styled(Row)<{ $highlight?: 'primary' | 'error' }>`
  min-height: ${TOUCH_TARGET}px;
  padding: 0 ${({ $highlight }) => SPACING.md - ($highlight ? 1 : 0)}px;
  border-width: ${({ $highlight }) => ($highlight ? 2 : 1)}px;
  border-color: ${({ theme, $highlight }) => theme.colors[$highlight ?? 'inputBorder']};
  border-radius: ${RADIUS.input}px;
`;

/** Two fields side by side, or one above the other on a narrow screen or with large text. */
export function FieldPair({ children }: PropsWithChildren): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale < MIN_TWO_COLUMN_WIDTH) return <>{children}</>;
  return (
    <Row gap="md" align="flex-start">
      {Children.map(children, (child) => (
        <Column grow>{child}</Column>
      ))}
    </Row>
  );
}

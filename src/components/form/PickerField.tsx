import { useState, type ReactElement } from 'react';
import type { FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SPACING } from '../../theme/metrics';
import { Touchable } from '../controls/Touchable';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { FieldBox, FieldFrame } from './Field';

interface PickerFieldProps {
  label: string;
  hint?: string;
  error?: FieldError;
  valueText: string | null | undefined;
  /** Replaces "Choose" while there is no value. */
  placeholder?: string;
  icon?: IconName;
  disabled?: boolean;
  renderSheet: (closeSheet: () => void) => ReactElement;
}

/** A field that shows its value and opens a sheet to change it. */
export function PickerField({
  label,
  hint,
  error,
  valueText,
  placeholder,
  icon = 'chevron-down',
  disabled,
  renderSheet,
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const text = valueText ?? placeholder ?? t('common.choose');
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}, ${text}`}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      >
        <FieldBox $highlight={error && 'error'}>
          <Text
            color={valueText ? 'text' : 'textMuted'}
            numberOfLines={2}
            grow
            style={{ paddingVertical: SPACING.xs }}
          >
            {text}
          </Text>
          <Icon name={icon} size={18} />
        </FieldBox>
      </Touchable>
      {isOpen && renderSheet(() => setIsOpen(false))}
    </FieldFrame>
  );
}

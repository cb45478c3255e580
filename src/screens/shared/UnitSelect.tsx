import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Touchable } from '../../components/controls/Touchable';
import type { FieldProps } from '../../components/form/Field';
import { Icon } from '../../components/Icon';
import { PickerSheet } from '../../components/overlays/PickerSheet';
import { Text } from '../../components/Text';
import type { Unit } from '../../domain/quantity';
import { SPACING, TOUCH_TARGET } from '../../theme/metrics';

// The negative margin lets the touch target overlap the field's border without enlarging it.
const Frame = styled(Touchable)`
  min-width: ${TOUCH_TARGET}px;
  margin: -2px 0;
  flex-direction: row;
  align-items: center;
  justify-content: flex-end;
  gap: ${SPACING.xs}px;
`;

/** Selects the unit at the end of a `QuantityField`. */
export function UnitSelect<Values extends FieldValues>({
  control,
  name,
  label,
  units,
}: FieldProps<Values> & { units: readonly Unit[] }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const options = units.map((unit) => ({ value: unit, label: t(`units.${unit}`) }));
  const unitLabel = options.find((option) => option.value === field.value)?.label;

  return (
    <>
      <Frame aria-label={`${label}, ${unitLabel}`} onPress={() => setIsOpen(true)}>
        <Text variant="labelStrong" color="primary" isNumeric>
          {unitLabel}
        </Text>
        <Icon name="chevron-down" size={16} color="primary" />
      </Frame>
      {isOpen && (
        <PickerSheet
          title={label}
          options={options}
          value={field.value}
          onSelect={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

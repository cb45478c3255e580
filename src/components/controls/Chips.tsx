import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/metrics';
import { Row } from '../Stack';
import { Text } from '../Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
}

interface ChipsProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

const Pill = styled.View<{ $isSelected: boolean }>`
  min-width: ${TOUCH_TARGET}px;
  padding: ${SPACING.sm}px 14px;
  border-radius: ${RADIUS.sheet}px;
  background-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'primary' : 'surfaceMuted']};
`;

const styles = StyleSheet.create({
  group: { rowGap: 0 },
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  scrollerContent: { paddingHorizontal: SPACING.lg },
});

/** A single choice among a few options, on as many lines as they need. */
export function Chips<Value>({ options, value, onChange }: ChipsProps<Value>): ReactElement {
  return (
    <Row role="radiogroup" wrap style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
          >
            <Pill $isSelected={isSelected}>
              <Text variant="label" color={isSelected ? 'onPrimary' : 'text'} align="center">
                {option.label}
              </Text>
            </Pill>
          </Touchable>
        );
      })}
    </Row>
  );
}

/** `Chips` on one line that scrolls to the edges of the screen. */
export function FilterChips<Value>(props: ChipsProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      <Chips {...props} />
    </ScrollView>
  );
}

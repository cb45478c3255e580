import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { normalizeSearchText } from '../../domain/search';
import { RADIUS, SPACING } from '../../theme/metrics';
import { Button } from '../controls/Button';
import type { Option } from '../controls/Chips';
import { SearchField } from '../controls/SearchField';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { Sheet } from './Sheet';

const MAX_OPTIONS_WITHOUT_SEARCH = 14;

interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  value: Value | null;
  onSelect: (value: Value) => unknown;
}

export interface PickerSheetProps<Value> extends OptionListProps<Value> {
  title: string;
  onClose: () => void;
  /** Adds a button that creates an option. It receives the search text. */
  onAddNew?: (query: string) => void;
  addNewLabel?: string;
}

const OptionFrame = styled(Touchable)<{ $isSelected: boolean }>`
  padding: ${SPACING.sm}px ${SPACING.md}px;
  border-radius: ${RADIUS.card}px;
  background-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'primaryContainer' : 'surface']};
`;

export function OptionList<Value>({
  options,
  value,
  onSelect,
}: OptionListProps<Value>): ReactElement {
  const { t } = useTranslation();
  if (options.length === 0) {
    return (
      <Text color="textMuted" align="center">
        {t('states.noOptions')}
      </Text>
    );
  }
  return (
    <Column role="radiogroup">
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <OptionFrame
            key={index}
            $isSelected={isSelected}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
          >
            <Row>
              <Column grow>
                <Text
                  variant={isSelected ? 'bodyStrong' : 'body'}
                  color={isSelected ? 'primary' : 'text'}
                  numberOfLines={2}
                >
                  {option.label}
                </Text>
                {option.detail ? (
                  <Text variant="caption" color="textMuted" numberOfLines={1}>
                    {option.detail}
                  </Text>
                ) : null}
              </Column>
              {isSelected && <Icon name="checkmark" color="primary" />}
            </Row>
          </OptionFrame>
        );
      })}
    </Column>
  );
}

/** A single choice. The sheet closes when one is made, and is searchable when it is long. */
export function PickerSheet<Value>({
  title,
  options,
  value,
  onSelect,
  onClose,
  onAddNew,
  addNewLabel,
}: PickerSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const normalizedQuery = normalizeSearchText(query);
  const matches = options.filter((option) =>
    normalizeSearchText(option.label).includes(normalizedQuery),
  );

  function selectOption(selectedValue: Value): unknown {
    onClose();
    return onSelect(selectedValue);
  }

  function addOption(): void {
    onClose();
    onAddNew?.(query.trim());
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      searchField={
        options.length > MAX_OPTIONS_WITHOUT_SEARCH && (
          <SearchField placeholder={t('common.search')} value={query} onChange={setQuery} />
        )
      }
      footer={
        onAddNew && (
          <Button
            variant="secondary"
            icon="add"
            label={addNewLabel ?? t('common.addNew')}
            onPress={addOption}
          />
        )
      }
    >
      <OptionList options={matches} value={value} onSelect={selectOption} />
    </Sheet>
  );
}

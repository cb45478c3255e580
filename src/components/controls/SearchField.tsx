import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import styled from 'styled-components/native';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/metrics';
import { getColor } from '../../theme/theme';
import { Icon } from '../Icon';
import { Row } from '../Stack';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChange: (value: string) => void;
}

const Frame = styled(Row)`
  min-height: ${TOUCH_TARGET}px;
  padding-left: ${SPACING.md}px;
  border-radius: ${RADIUS.card}px;
  background-color: ${getColor('surfaceMuted')};
`;

export function SearchField({ placeholder, value, onChange }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const isEmpty = value === '';

  // The input is uncontrolled: inside a sheet, `value` arrives one render late, which would
  // interrupt the composition of Chinese, Japanese and Korean text.
  useEffect(() => {
    if (isEmpty) inputRef.current?.clear();
  }, [isEmpty]);

  return (
    <Frame>
      <Icon name="search-outline" />
      <Input
        ref={inputRef}
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {!isEmpty && (
        <IconButton icon="close" label={t('common.clearSearch')} onPress={() => onChange('')} />
      )}
    </Frame>
  );
}

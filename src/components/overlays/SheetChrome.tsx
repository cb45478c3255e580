// These replace the library's handle and background, whose accessibility labels are in English.
import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { RADIUS } from '../../theme/metrics';
import { getColor } from '../../theme/theme';
import { Column } from '../Stack';

export const HANDLE_HEIGHT = 20;

const Panel = styled.View`
  border-top-left-radius: ${RADIUS.sheet}px;
  border-top-right-radius: ${RADIUS.sheet}px;
  background-color: ${getColor('surface')};
`;

const Grip = styled.View`
  width: 36px;
  height: 4px;
  border-radius: ${RADIUS.pill}px;
  background-color: ${getColor('inputBorder')};
`;

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <Panel style={style} />;
}

export function SheetHandle(): ReactElement {
  return (
    <Column align="center" justify="center" style={{ height: HANDLE_HEIGHT }}>
      <Grip />
    </Column>
  );
}

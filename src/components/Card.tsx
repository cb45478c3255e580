import { Children, Fragment, type PropsWithChildren, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { RADIUS, SPACING } from '../theme/metrics';
import { getColor } from '../theme/theme';

export const Surface = styled.View`
  background-color: ${getColor('surface')};
  border-radius: ${RADIUS.card}px;
`;

export const Card = styled(Surface)`
  padding: ${SPACING.lg}px;
  gap: ${SPACING.md}px;
`;

/** A tinted block inside a card or sheet. */
export const Inset = styled.View`
  background-color: ${({ theme }) => theme.colors[theme.scheme === 'dark' ? 'surfaceMuted' : 'background']};
  border-radius: ${RADIUS.card}px;
  padding: ${SPACING.md}px ${SPACING.lg}px;
  gap: ${SPACING.sm}px;
`;

export const Divider = styled.View`
  height: 1px;
  background-color: ${getColor('separator')};
`;

export const RowDivider = styled(Divider)`
  margin: 0 ${SPACING.lg}px;
`;

/** A card of rows with a divider between each pair. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  return (
    <Surface>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <RowDivider />}
          {child}
        </Fragment>
      ))}
    </Surface>
  );
}

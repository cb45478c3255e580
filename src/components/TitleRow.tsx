import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { SPACING } from '../theme/metrics';
import { SplitRow } from './Stack';
import { Text } from './Text';

const Frame = styled(SplitRow)`
  flex-wrap: wrap-reverse;
  row-gap: ${SPACING.xs}px;
`;

/** The name of a record and its status. The badge moves above a name that needs the full width. */
export function TitleRow({ title, badge }: { title: string; badge: ReactNode }): ReactElement {
  return (
    <Frame>
      <Text variant="title">{title}</Text>
      {badge}
    </Frame>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeIn } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { RADIUS } from '../../theme/metrics';
import { getColor } from '../../theme/theme';
import { Card } from '../Card';
import { Column } from '../Stack';
import { useDelay } from '../useDelay';

/** Most reads finish sooner than this, and then no skeleton flashes. */
const REVEAL_DELAY_MS = 200;

const Line = styled.View<{ $widthPercent: number }>`
  width: ${({ $widthPercent }) => $widthPercent}%;
  height: 14px;
  border-radius: ${RADIUS.input}px;
  background-color: ${getColor('surfaceMuted')};
`;

export function Skeleton(): ReactElement | null {
  const { t } = useTranslation();
  const isVisible = useDelay(REVEAL_DELAY_MS);

  if (!isVisible) return null;
  return (
    <Animated.View entering={FadeIn} accessible role="progressbar" aria-label={t('common.loading')}>
      <Column gap="sm">
        {[60, 45, 70].map((titleWidthPercent) => (
          <Card key={titleWidthPercent}>
            <Line $widthPercent={titleWidthPercent} />
            <Line $widthPercent={85} />
            <Line $widthPercent={35} />
          </Card>
        ))}
      </Column>
    </Animated.View>
  );
}

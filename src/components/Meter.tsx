import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { ColorRole } from '../theme/colors';
import { RADIUS } from '../theme/metrics';

interface MeterProps {
  /** Clamped to the range 0 to 1. */
  fraction: number;
  color?: ColorRole;
  /** Exposes the meter as a progress bar. Omit it when adjacent text gives the same figure. */
  label?: string;
}

const Bar = styled.View<{ $color: ColorRole }>`
  height: 6px;
  border-radius: ${RADIUS.pill}px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;

export function Meter({ fraction, color = 'chart', label }: MeterProps): ReactElement {
  const percent = Math.round(Math.min(Math.max(fraction || 0, 0), 1) * 100);
  return (
    <Bar
      $color="surfaceMuted"
      accessible={Boolean(label)}
      aria-hidden={!label}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Bar $color={color} style={{ width: `${percent}%` }} />
    </Bar>
  );
}

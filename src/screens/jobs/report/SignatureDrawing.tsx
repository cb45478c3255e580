import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { SIGNATURE_SIZE } from '../../../domain/signature';

/** Fills its parent with a signature. */
export function SignatureDrawing({ pathData }: { pathData: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${SIGNATURE_SIZE.width} ${SIGNATURE_SIZE.height}`}
    >
      <Path
        d={pathData}
        fill="none"
        stroke={colors.text}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

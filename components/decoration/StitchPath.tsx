import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { colors } from '@/constants/designTokens';

const STITCH_STROKE = {
  fill: 'none',
  strokeWidth: 1.5,
  strokeDasharray: [6, 5],
  strokeLinecap: 'round',
} as const;

interface StitchPathProps {
  path: string;
  color?: string;
}

export function StitchPath({ path, color = colors.stitch }: StitchPathProps): ReactElement {
  return (
    <>
      <Path {...STITCH_STROKE} d={path} stroke={colors.shadow} transform="translate(0 1)" />
      <Path {...STITCH_STROKE} d={path} stroke={color} />
    </>
  );
}

import type { ReactElement } from 'react';
import { LinearGradient, Stop } from 'react-native-svg';
import { colors } from '@/constants/designTokens';

interface BrassGradientProps {
  id: string;
  /** Lights the shape from the bottom right, which makes it look concave. */
  isReversed?: boolean;
}

export function BrassGradient({ id, isReversed = false }: BrassGradientProps): ReactElement {
  const [start, end] = isReversed ? ['85%', '15%'] : ['15%', '85%'];
  return (
    <LinearGradient id={id} x1={start} y1={start} x2={end} y2={end}>
      <Stop offset={0} stopColor={colors.brassLight} />
      <Stop offset={0.6} stopColor={colors.brass} />
      <Stop offset={1} stopColor={colors.brassDark} />
    </LinearGradient>
  );
}

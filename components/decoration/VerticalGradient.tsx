import type { ReactElement } from 'react';
import { LinearGradient, Stop } from 'react-native-svg';

interface VerticalGradientProps {
  id: string;
  height: number;
  topColor: string;
  bottomColor: string;
  topOpacity?: number;
}

export function VerticalGradient({
  id,
  height,
  topColor,
  bottomColor,
  topOpacity = 1,
}: VerticalGradientProps): ReactElement {
  return (
    <LinearGradient id={id} gradientUnits="userSpaceOnUse" x1={0} y1={0} x2={0} y2={height}>
      <Stop offset={0} stopColor={topColor} stopOpacity={topOpacity} />
      <Stop offset={1} stopColor={bottomColor} />
    </LinearGradient>
  );
}

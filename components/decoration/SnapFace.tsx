import { useId, type ReactElement } from 'react';
import { Circle, Defs } from 'react-native-svg';
import { colors, sizes } from '@/constants/designTokens';
import { BrassGradient } from './BrassGradient';
import { DecorationLayer } from './DecorationLayer';
import { VerticalGradient } from './VerticalGradient';

const RADIUS = sizes.snap / 2;

interface SnapFaceProps {
  isSelected: boolean;
}

export function SnapFace({ isSelected }: SnapFaceProps): ReactElement {
  const brassId = useId();
  const darkId = useId();
  return (
    <DecorationLayer>
      <Defs>
        <BrassGradient id={brassId} />
        <VerticalGradient
          id={darkId}
          height={sizes.snap}
          topColor={colors.snapLight}
          bottomColor={colors.snapDark}
        />
      </Defs>
      <Circle
        cx={RADIUS}
        cy={RADIUS}
        r={RADIUS - 1}
        fill={`url(#${isSelected ? brassId : darkId})`}
        stroke={isSelected ? colors.brassLight : colors.snapRim}
        strokeWidth={2}
      />
    </DecorationLayer>
  );
}

import { useId, type ReactElement } from 'react';
import { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { colors } from '@/constants/designTokens';
import { BrassGradient } from './BrassGradient';
import { DecorationLayer } from './DecorationLayer';

interface GrommetRingProps {
  isAlert: boolean;
}

export function GrommetRing({ isAlert }: GrommetRingProps): ReactElement {
  const outerId = useId();
  const innerId = useId();
  const holeId = useId();
  return (
    <DecorationLayer viewBox="-41 -41 82 82">
      <Defs>
        <BrassGradient id={outerId} />
        <BrassGradient id={innerId} isReversed />
        <RadialGradient id={holeId} cx="50%" cy="60%" r="60%">
          <Stop offset={0.35} stopColor={isAlert ? colors.overdue : colors.hole} />
          <Stop offset={1} stopColor={isAlert ? colors.overdueShade : colors.holeShade} />
        </RadialGradient>
      </Defs>
      <Circle r={41} fill={`url(#${outerId})`} />
      <Circle
        r={36.5}
        fill="none"
        stroke={colors.brassLight}
        strokeOpacity={0.6}
        strokeWidth={0.8}
      />
      <Circle r={32} fill={`url(#${innerId})`} />
      <Circle r={29} fill={`url(#${holeId})`} />
    </DecorationLayer>
  );
}

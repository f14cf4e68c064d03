import { useId, type ReactElement } from 'react';
import { Defs, Path, Pattern } from 'react-native-svg';
import { colors } from '@/constants/designTokens';
import { DecorationLayer } from './DecorationLayer';
import { FillRect } from './FillRect';
import { VerticalGradient } from './VerticalGradient';

const DARK_FIBERS =
  'M6 9l5-2M38 5l3 4M71 14l7 1M22 33l4 3M57 41l6-3M88 36l1 5M9 62l7 1M44 70l2-5M76 66l4 4M100 55l5-1M96 6l4 3';
const LIGHT_FIBERS =
  'M20 18l6 1M55 22l3-4M84 24l5 2M5 44l3-4M37 50l6 1M68 54l2 4M25 74l5-3M92 74l6 1';

interface KraftBackgroundProps {
  gradientHeight: number;
  /** Applies to the top corners; a pocket or the screen edge covers the bottom ones. */
  cornerRadius: number;
}

export function KraftBackground({
  gradientHeight,
  cornerRadius,
}: KraftBackgroundProps): ReactElement {
  const gradientId = useId();
  const fibersId = useId();
  return (
    <DecorationLayer
      style={{ borderTopLeftRadius: cornerRadius, borderTopRightRadius: cornerRadius }}
    >
      <Defs>
        <VerticalGradient
          id={gradientId}
          height={gradientHeight}
          topColor={colors.kraftTop}
          bottomColor={colors.kraftBottom}
        />
        <Pattern id={fibersId} width={108} height={80} patternUnits="userSpaceOnUse">
          <Path d={DARK_FIBERS} stroke={colors.fiberDark} strokeWidth={0.6} />
          <Path d={LIGHT_FIBERS} stroke={colors.fiberLight} strokeWidth={0.7} />
        </Pattern>
      </Defs>
      <FillRect paintId={gradientId} />
      <FillRect paintId={fibersId} />
    </DecorationLayer>
  );
}

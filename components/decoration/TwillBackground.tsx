import { useId, type ReactElement } from 'react';
import { Defs, Line, Path, Pattern } from 'react-native-svg';
import { colors, space } from '@/constants/designTokens';
import { DecorationLayer } from './DecorationLayer';
import { FILL_EXTENT, FillRect } from './FillRect';

const STITCH_STROKE = {
  stroke: colors.primary,
  strokeWidth: 1.5,
  strokeDasharray: [5, 4],
  strokeLinecap: 'round',
} as const;
const STITCH_INSET = space.lg / 2;

/** The weave of a fabric label, with a folded and stitched hem at each end. */
export function TwillBackground(): ReactElement {
  const twillId = useId();
  return (
    <DecorationLayer>
      <Defs>
        <Pattern id={twillId} width={4} height={4} patternUnits="userSpaceOnUse">
          <Path d="M-1 1l2-2M0 4l4-4M3 5l2-2" stroke={colors.twill} />
        </Pattern>
      </Defs>
      <FillRect paintId={twillId} />
      <Line x1={0} x2={0} y2={FILL_EXTENT} stroke={colors.hem} strokeWidth={2 * space.lg} />
      <Line x1="100%" x2="100%" y2={FILL_EXTENT} stroke={colors.hem} strokeWidth={2 * space.lg} />
      <Line {...STITCH_STROKE} x1={STITCH_INSET} x2={STITCH_INSET} y1={space.xs} y2={FILL_EXTENT} />
      <Line
        {...STITCH_STROKE}
        x1="100%"
        x2="100%"
        y1={space.xs}
        y2={FILL_EXTENT}
        transform={`translate(${-STITCH_INSET} 0)`}
      />
    </DecorationLayer>
  );
}

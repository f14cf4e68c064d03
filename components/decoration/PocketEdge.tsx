import { useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Defs, Path } from 'react-native-svg';
import { colors, sizes, space } from '@/constants/designTokens';
import { DecorationLayer } from './DecorationLayer';
import { StitchPath } from './StitchPath';
import { WeavePattern } from './WeavePattern';

// Space above the pocket for the shadow on the card, and below it for the shadow on the canvas.
const SHADOW_SIZE = 3;
const CORNER_RADIUS = 7;
const RIVET_INSET = 12;

/** The height of the card area that the pocket covers at its sides. */
export const POCKET_OVERLAP = space.lg + SHADOW_SIZE;

function createCirclePath(centerX: number, centerY: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${centerX - radius} ${centerY}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
}

/** The front of a pocket. It follows a card in the layout and overlaps the card's bottom edge. */
export function PocketEdge(): ReactElement {
  const weaveId = useId();
  const width = useSafeAreaFrame().width - 2 * (sizes.cardInset - sizes.pocketOverhang);

  const top = SHADOW_SIZE;
  const bottom = top + sizes.pocket;
  const createCurve = (inset: number, y: number, dip: number): string =>
    `M${inset} ${y}Q${width / 2} ${y + 2 * dip} ${width - inset} ${y}`;
  const createOutline = (offsetY: number): string =>
    `${createCurve(0, top + offsetY, sizes.pocketDip)}V${bottom + offsetY - CORNER_RADIUS}` +
    `q0 ${CORNER_RADIUS} ${-CORNER_RADIUS} ${CORNER_RADIUS}H${CORNER_RADIUS}` +
    `q${-CORNER_RADIUS} 0 ${-CORNER_RADIUS} ${-CORNER_RADIUS}Z`;
  const cardShadow = `${createCurve(sizes.pocketOverhang, 1, sizes.pocketDip - 1)}V${bottom}H${sizes.pocketOverhang}Z`;
  const createRivets = (radius: number): string =>
    createCirclePath(RIVET_INSET, top + 13, radius) +
    createCirclePath(width - RIVET_INSET, top + 13, radius);

  return (
    <DecorationLayer style={styles.pocket}>
      <Defs>
        <WeavePattern id={weaveId} />
      </Defs>
      <Path d={cardShadow + createOutline(2)} fill={colors.pocketShadow} />
      <Path d={createOutline(0)} fill={colors.canvasRaised} />
      <Path
        d={createOutline(0)}
        fill={`url(#${weaveId})`}
        stroke={colors.highlight}
        strokeOpacity={0.7}
      />
      <StitchPath path={createCurve(2 * RIVET_INSET, top + 11, sizes.pocketDip - 2)} />
      <Path d={createRivets(3.2)} fill={colors.brassDark} stroke={colors.brass} strokeWidth={3} />
      <Path
        d={createRivets(2.4)}
        fill="none"
        stroke={colors.brassLight}
        strokeDasharray={[0, 10, 5]}
        strokeWidth={1.6}
      />
    </DecorationLayer>
  );
}

const styles = StyleSheet.create({
  pocket: {
    position: 'relative',
    height: sizes.pocket + 2 * SHADOW_SIZE,
    marginTop: -POCKET_OVERLAP,
    marginHorizontal: -sizes.pocketOverhang,
  },
});

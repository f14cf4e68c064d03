import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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
  const topEdge = createCurve(0, top, sizes.pocketDip);
  const outline =
    `${topEdge}V${bottom - CORNER_RADIUS}Q${width} ${bottom} ${width - CORNER_RADIUS} ${bottom}` +
    `H${CORNER_RADIUS}Q0 ${bottom} 0 ${bottom - CORNER_RADIUS}Z`;
  const createRivets = (radius: number, offset = 0): string =>
    createCirclePath(RIVET_INSET + offset, top + 13 + offset, radius) +
    createCirclePath(width - RIVET_INSET + offset, top + 13 + offset, radius);

  return (
    <View style={styles.pocket}>
      <DecorationLayer>
        <Defs>
          <WeavePattern id={weaveId} />
        </Defs>
        <Path
          d={createCurve(sizes.pocketOverhang, top + 0.5, sizes.pocketDip - 1)}
          fill="none"
          stroke={colors.weaveDark}
          strokeWidth={2 * SHADOW_SIZE}
        />
        <Path d={outline} fill={colors.shadow} transform="translate(0 2)" />
        <Path d={outline} fill={colors.canvasRaised} />
        <Path d={outline} fill={`url(#${weaveId})`} />
        <Path d={topEdge} fill="none" stroke={colors.highlight} />
        <StitchPath path={createCurve(2 * RIVET_INSET, top + 11, sizes.pocketDip - 2)} />
        <Path
          d={createRivets(4.6)}
          fill={colors.brass}
          stroke={colors.brassDark}
          strokeWidth={0.7}
        />
        <Path d={createRivets(2.8, -0.9)} fill={colors.brassLight} />
        <Path d={createRivets(1.6)} fill={colors.brassDark} />
      </DecorationLayer>
    </View>
  );
}

const styles = StyleSheet.create({
  pocket: {
    height: sizes.pocket + 2 * SHADOW_SIZE,
    marginTop: -POCKET_OVERLAP,
    marginHorizontal: -sizes.pocketOverhang,
    pointerEvents: 'none',
  },
});

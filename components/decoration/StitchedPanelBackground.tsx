import { useId, useState, type ReactElement } from 'react';
import { Defs } from 'react-native-svg';
import { colors, space } from '@/constants/designTokens';
import { DecorationLayer } from './DecorationLayer';
import { FillRect } from './FillRect';
import { StitchPath } from './StitchPath';
import { VerticalGradient } from './VerticalGradient';
import { WeavePattern } from './WeavePattern';

interface StitchedPanelBackgroundProps {
  material: 'canvas' | 'leather';
  cornerRadius: number;
}

function createRoundedRectPath(
  width: number,
  height: number,
  inset: number,
  radius: number,
): string {
  const innerWidth = width - 2 * (inset + radius);
  const innerHeight = height - 2 * (inset + radius);
  const arc = `a${radius} ${radius} 0 0 1`;
  return (
    `M${inset + radius} ${inset}h${innerWidth}${arc} ${radius} ${radius}v${innerHeight}` +
    `${arc} ${-radius} ${radius}h${-innerWidth}${arc} ${-radius} ${-radius}v${-innerHeight}` +
    `${arc} ${radius} ${-radius}`
  );
}

export function StitchedPanelBackground({
  material,
  cornerRadius,
}: StitchedPanelBackgroundProps): ReactElement {
  const paintId = useId();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const isLeather = material === 'leather';
  const stitchInset = isLeather ? space.xs + 1 : space.sm + 1;

  return (
    <DecorationLayer
      style={{ borderRadius: cornerRadius }}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      <Defs>
        {isLeather ? (
          <VerticalGradient
            id={paintId}
            height={size.height}
            topColor={colors.leatherTop}
            bottomColor={colors.leatherBottom}
          />
        ) : (
          <WeavePattern id={paintId} />
        )}
      </Defs>
      <FillRect paintId={paintId} />
      {size.width > 0 && (
        <StitchPath
          path={createRoundedRectPath(
            size.width,
            size.height,
            stitchInset,
            cornerRadius - stitchInset,
          )}
          color={isLeather ? colors.leatherStitch : colors.stitch}
        />
      )}
    </DecorationLayer>
  );
}

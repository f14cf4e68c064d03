import { useId, type ReactElement } from 'react';
import { Defs } from 'react-native-svg';
import { colors } from '@/constants/designTokens';
import { DecorationLayer } from './DecorationLayer';
import { FillRect } from './FillRect';
import { VerticalGradient } from './VerticalGradient';

interface BottomFadeProps {
  fadeHeight: number;
}

/** Fades scrolled content into the canvas behind the tab bar. */
export function BottomFade({ fadeHeight }: BottomFadeProps): ReactElement {
  const gradientId = useId();
  return (
    <DecorationLayer>
      <Defs>
        <VerticalGradient
          id={gradientId}
          height={fadeHeight}
          topColor={colors.canvasBottom}
          topOpacity={0}
          bottomColor={colors.canvasBottom}
        />
      </Defs>
      <FillRect paintId={gradientId} />
    </DecorationLayer>
  );
}

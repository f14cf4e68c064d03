import { useId, type ReactElement } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Defs } from 'react-native-svg';
import { colors } from '@/constants/designTokens';
import { DecorationLayer } from './DecorationLayer';
import { FillRect } from './FillRect';
import { VerticalGradient } from './VerticalGradient';
import { WeavePattern } from './WeavePattern';

export function CanvasBackground(): ReactElement {
  const { height } = useSafeAreaFrame();
  const gradientId = useId();
  const weaveId = useId();
  return (
    <DecorationLayer>
      <Defs>
        <VerticalGradient
          id={gradientId}
          height={height}
          topColor={colors.canvasTop}
          bottomColor={colors.canvasBottom}
        />
        <WeavePattern id={weaveId} />
      </Defs>
      <FillRect paintId={gradientId} />
      <FillRect paintId={weaveId} />
    </DecorationLayer>
  );
}

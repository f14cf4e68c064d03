import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';
import { colors } from '@/constants/designTokens';
import { DecorationLayer } from './DecorationLayer';

interface StickerFaceProps {
  appearance: 'plain' | 'overdue' | 'empty';
}

export function StickerFace({ appearance }: StickerFaceProps): ReactElement {
  return (
    <DecorationLayer viewBox="-32 -32 64 64">
      {appearance === 'empty' ? (
        <Circle r={30} fill="none" stroke={colors.inputBorder} strokeDasharray={[3, 3]} />
      ) : (
        <>
          <Circle r={31} cy={1} fill={colors.weaveDark} />
          <Circle
            testID={`sticker-${appearance}`}
            r={29.5}
            fill={appearance === 'overdue' ? colors.overdue : colors.sticker}
            stroke={colors.sticker}
            strokeWidth={2.5}
          />
        </>
      )}
    </DecorationLayer>
  );
}

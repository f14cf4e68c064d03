import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

/** Exceeds the size of any view, so that a fill needs no measurement. The Svg clips it. */
export const FILL_EXTENT = 2400;

interface FillRectProps {
  paintId: string;
}

/** Fills its Svg with the pattern or gradient that has `paintId`. */
export function FillRect({ paintId }: FillRectProps): ReactElement {
  return <Rect width={FILL_EXTENT} height={FILL_EXTENT} fill={`url(#${paintId})`} />;
}

import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { colors, sizes, type ColorName } from '@/constants/designTokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface AppIconProps {
  name: IconName;
  color: ColorName;
  size?: number;
}

export function AppIcon({ name, color, size = sizes.icon }: AppIconProps): ReactElement {
  return <Ionicons aria-hidden name={name} color={colors[color]} size={size} />;
}

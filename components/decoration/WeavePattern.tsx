import type { ReactElement } from 'react';
import { Path, Pattern } from 'react-native-svg';
import { colors } from '@/constants/designTokens';

interface WeavePatternProps {
  id: string;
}

export function WeavePattern({ id }: WeavePatternProps): ReactElement {
  return (
    <Pattern id={id} width={4} height={4} patternUnits="userSpaceOnUse">
      <Path d="M0 .5h2M2 2.5h2" stroke={colors.weaveLight} />
      <Path d="M3 0v2M1 2v2" stroke={colors.weaveDark} />
    </Pattern>
  );
}

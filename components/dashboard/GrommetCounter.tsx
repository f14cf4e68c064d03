import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { boxShadows, radii, sizes, space } from '@/constants/designTokens';
import { createListRouteParams } from '@/hooks/useListQuery';
import type { ActiveFilter } from '@/utils/projectFilters';
import { AppText } from '../common/AppText';
import { TouchTarget } from '../common/TouchTarget';
import { GrommetRing } from '../decoration/GrommetRing';

interface GrommetCounterProps {
  label: string;
  count: number;
  filter: ActiveFilter;
}

function getCountVariant(count: number): 'counter' | 'stickerDay' | 'counterSmall' {
  if (count < 100) return 'counter';
  return count < 1000 ? 'stickerDay' : 'counterSmall';
}

export function GrommetCounter({ label, count, filter }: GrommetCounterProps): ReactElement {
  return (
    <TouchTarget
      accessibilityLabel={`${count} ${label}`}
      accessibilityHint="Lists these projects"
      onPress={() =>
        router.navigate({ pathname: '/active', params: createListRouteParams(filter) })
      }
      style={styles.counter}
      pressedStyle={styles.pressed}
    >
      <View style={styles.grommet}>
        <GrommetRing isAlert={filter === 'overdue' && count > 0} />
        <AppText variant={getCountVariant(count)} color="onCanvas">
          {count}
        </AppText>
      </View>
      <AppText variant="captionStrong" color="onCanvas" maxFontSizeMultiplier={1.5} isCentered>
        {label}
      </AppText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  counter: { flex: 1, alignItems: 'center', gap: space.sm },
  grommet: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.grommet,
    height: sizes.grommet,
    borderRadius: radii.pill,
    boxShadow: boxShadows.raised,
  },
  pressed: { transform: [{ scale: 0.95 }] },
});

import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { boxShadows, colors, radii, sizes, space } from '@/constants/designTokens';
import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';
import { useTabPreloading } from '@/hooks/useTabPreloading';
import { BottomFade } from '../decoration/BottomFade';
import { StitchedPanelBackground } from '../decoration/StitchedPanelBackground';
import { SnapTabButton, type SnapTabButtonProps } from './SnapTabButton';

/** Keyed by route name, in display order. */
export const TAB_DEFINITIONS: Record<string, Pick<SnapTabButtonProps, 'label' | 'icon'>> = {
  '(dashboard)': { label: 'Dashboard', icon: 'speedometer' },
  active: { label: 'Active', icon: 'hammer' },
  invoiced: { label: 'Invoiced', icon: 'receipt' },
  clients: { label: 'Clients', icon: 'people' },
};

export function AppTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { playHaptic } = usePlatformServices();
  const { bottomOffset } = useTabBarLayout();
  useTabPreloading({ state, navigation });

  function selectTab(route: (typeof state.routes)[number], isSelected: boolean): void {
    playHaptic('tap');
    // On the selected tab, listeners of this event pop its stack and scroll its list to the top.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected) navigation.navigate(route.name, route.params);
  }

  return (
    <View style={[styles.container, { paddingBottom: bottomOffset }]}>
      <BottomFade fadeHeight={sizes.tabBar} />
      <View role="tablist" style={styles.bar}>
        <StitchedPanelBackground material="leather" cornerRadius={radii.tabBar} />
        {state.routes.map((route, index) => {
          const definition = TAB_DEFINITIONS[route.name];
          const isSelected = index === state.index;
          return (
            definition && (
              <SnapTabButton
                key={route.key}
                {...definition}
                isSelected={isSelected}
                onPress={() => selectTab(route, isSelected)}
              />
            )
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0, paddingHorizontal: space.lg },
  bar: {
    flexDirection: 'row',
    height: sizes.tabBar,
    paddingHorizontal: space.md,
    borderRadius: radii.tabBar,
    backgroundColor: colors.leatherBottom,
    boxShadow: boxShadows.floating,
  },
});

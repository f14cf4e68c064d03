import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { colors } from '@/constants/designTokens';

// The default background is light gray, which would flash during transitions.
const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.canvas },
};

const SHEET_ROUTE_NAMES = ['project/create', 'project/[id]', 'rename-client/[id]', 'payment-term'];
const SHEET_OPTIONS = {
  presentation: 'modal',
  animation: Platform.OS === 'android' ? 'fade_from_bottom' : 'default',
} as const;

export function RootStack(): ReactElement {
  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        {SHEET_ROUTE_NAMES.map((routeName) => (
          <Stack.Screen key={routeName} name={routeName} options={SHEET_OPTIONS} />
        ))}
      </Stack>
    </ThemeProvider>
  );
}

import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

/** A stack inside a tab, so that the tab bar stays visible on its detail screens. */
export function TabStack(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}

import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { PlatformServicesContext } from '@/contexts/PlatformServicesContext';
import { deviceServices } from '@/services/platform/deviceServices';
import { createBrowserServices } from './browser/browserServices';

const services = Platform.OS === 'web' ? createBrowserServices() : deviceServices;
const routes = require.context('../app');

export function DevelopmentRoot(): ReactElement {
  return (
    <PlatformServicesContext value={services}>
      <ExpoRoot context={routes} />
    </PlatformServicesContext>
  );
}

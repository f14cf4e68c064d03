import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { PlatformServicesContext } from '@/contexts/PlatformServicesContext';
import { deviceServices } from '@/services/platform/deviceServices';
import { BaselineList } from './browser/BaselineList';
import { createBrowserServices } from './browser/browserServices';
import { getPreviewOptions } from './browser/previewOptions';

const isBrowser = Platform.OS === 'web';
const services = isBrowser ? createBrowserServices() : deviceServices;
const baselineRowCount = isBrowser ? getPreviewOptions().baselineRowCount : 0;
const routes = require.context('../app');

export function DevelopmentRoot(): ReactElement {
  if (baselineRowCount > 0) return <BaselineList rowCount={baselineRowCount} />;
  return (
    <PlatformServicesContext value={services}>
      <ExpoRoot context={routes} />
    </PlatformServicesContext>
  );
}

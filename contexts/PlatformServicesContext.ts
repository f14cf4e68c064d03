import { createContext, useContext } from 'react';
import { deviceServices } from '@/services/platform/deviceServices';
import type { PlatformServices } from '@/services/platform/PlatformServices';

export const PlatformServicesContext = createContext<PlatformServices>(deviceServices);

export function usePlatformServices(): PlatformServices {
  return useContext(PlatformServicesContext);
}

import { act, renderRouter, screen } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { SafeAreaFrameContext } from 'react-native-safe-area-context';
import { PlatformServicesContext } from '@/contexts/PlatformServicesContext';
import { writeDataset } from '@/services/datasetCommands';
import { deviceServices } from '@/services/platform/deviceServices';
import type { DatePickerProps, PlatformServices } from '@/services/platform/PlatformServices';
import type { Dataset, JoinedProject } from '@/types/model';
import type { DeviceLocale } from '@/utils/deviceLocale';
import { createDataset, NOW, TIME_ZONE } from './factories';
import { createTestDatabase } from './testDatabase';

export const FRAME_WIDTH = 390;

interface RenderOptions {
  projects?: JoinedProject[];
  dataset?: Dataset;
  now?: string;
  url?: string;
  locale?: Partial<DeviceLocale>;
  services?: Partial<PlatformServices>;
}

function TestViewport({ children }: PropsWithChildren) {
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width: FRAME_WIDTH, height: 844 }}>
      {children}
    </SafeAreaFrameContext>
  );
}

function TestDatePicker(props: DatePickerProps) {
  return <View testID="date-picker" {...props} />;
}

/** Advances the fake timers and runs the promises that they resolve. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real routes on real SQLite, with mock OS services. */
export async function renderApp({
  projects,
  dataset = projects && createDataset(projects),
  now = NOW,
  url = '/',
  ...options
}: RenderOptions = {}) {
  const database = createTestDatabase();
  if (dataset) {
    const repository = await database.openRepository();
    await repository.runInTransaction((transaction) => writeDataset(transaction, dataset));
  }

  const locale = {
    languageTag: 'en-US',
    regionCode: 'US',
    currencyCode: 'USD',
    decimalSeparator: '.',
    firstWeekday: 1,
    timeZone: TIME_ZONE,
    ...options.locale,
  };
  const mocks = {
    playHaptic: jest.fn(),
    requestConfirmation: jest.fn().mockResolvedValue(true),
    shareMessage: jest.fn().mockResolvedValue(undefined),
    shareFile: jest.fn().mockResolvedValue(undefined),
    pickFile: jest.fn().mockResolvedValue(null),
  };
  const services: PlatformServices = {
    ...deviceServices,
    ...mocks,
    openRepository: database.openRepository,
    readLocale: () => locale,
    DatePicker: TestDatePicker,
    Viewport: TestViewport,
    ...options.services,
  };

  function ServicesProvider({ children }: PropsWithChildren) {
    return <PlatformServicesContext value={services}>{children}</PlatformServicesContext>;
  }

  async function launchApp(initialUrl: string) {
    renderRouter('./app', { initialUrl, wrapper: ServicesProvider });
    await advanceTime();
  }

  jest.useFakeTimers({ now: new Date(now) });
  await launchApp(url);

  return {
    ...mocks,
    database,
    /** Mutable, to simulate a change of the device's settings. */
    locale,
    async restartApp() {
      screen.unmount();
      await launchApp('/');
    },
  };
}

import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import type { CalendarDate } from '@/types/model';
import type { DeviceLocale } from '@/utils/deviceLocale';
import { toLocalDate } from '@/utils/timeZone';

const MINUTE_MS = 60_000;

export interface DeviceClock extends DeviceLocale {
  today: CalendarDate;
}

function readDeviceClock(readLocale: () => DeviceLocale): DeviceClock {
  const locale = readLocale();
  return { ...locale, today: toLocalDate(new Date().toISOString(), locale.timeZone) };
}

/**
 * Returns the local date and the device's locale. Both are read again on foreground and at the
 * start of every minute, which covers midnight and changes of the clock or time zone.
 */
export function useDeviceClock(): DeviceClock {
  const { readLocale } = usePlatformServices();
  const [clock, setClock] = useState(() => readDeviceClock(readLocale));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;

    function scheduleRefresh(): void {
      clearTimeout(timer);
      timer = setTimeout(refreshClock, MINUTE_MS - (Date.now() % MINUTE_MS));
    }

    function refreshClock(): void {
      const nextClock = readDeviceClock(readLocale);
      setClock((current) =>
        JSON.stringify(current) === JSON.stringify(nextClock) ? current : nextClock,
      );
      scheduleRefresh();
    }

    scheduleRefresh();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshClock();
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [readLocale]);

  return clock;
}

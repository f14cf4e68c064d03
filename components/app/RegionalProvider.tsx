import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useStoreValue } from '@/contexts/ProjectStoreContext';
import { CalendarContext, FormattersContext } from '@/contexts/RegionalContext';
import { useDeviceClock } from '@/hooks/useDeviceClock';
import { getLastDayOfWeek } from '@/utils/calendarDate';
import { createFormatters } from '@/utils/formatters';

/** Combines the device's clock and locale with the stored settings. */
export function RegionalProvider({ children }: PropsWithChildren): ReactElement {
  const { today, timeZone, languageTag, regionCode, decimalSeparator } = useDeviceClock();
  const { currencyCode, weekStartsOn, paymentTermDays } = useStoreValue('settings');

  const calendar = useMemo(
    () => ({
      today,
      lastDayOfWeek: getLastDayOfWeek(today, weekStartsOn),
      timeZone,
      paymentTermDays,
    }),
    [today, weekStartsOn, timeZone, paymentTermDays],
  );
  const formatters = useMemo(
    () => createFormatters({ languageTag, regionCode, decimalSeparator }, currencyCode),
    [languageTag, regionCode, decimalSeparator, currencyCode],
  );

  return (
    <CalendarContext value={calendar}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </CalendarContext>
  );
}

import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { WEEKDAY_NAMES } from '@/constants/messages';
import { useStoreValue } from '@/contexts/ProjectStoreContext';
import { pluralize } from '@/utils/pluralize';
import { CanvasNote } from '../common/CanvasNote';
import { LabelRow } from '../common/LabelRow';
import { SectionHeading } from '../common/SectionHeading';
import { ScreenTitleBar } from '../navigation/ScreenTitleBar';
import { ScrollScreen } from '../navigation/ScrollScreen';

export function SettingsScreen(): ReactElement {
  const { currencyCode, weekStartsOn, paymentTermDays } = useStoreValue('settings');
  return (
    <ScrollScreen header={<ScreenTitleBar title="Settings" summary="Toolroll" hasBackButton />}>
      <SectionHeading title="Money and dates" />
      <LabelRow
        icon="cash-outline"
        title="Currency"
        value={currencyCode}
        isLast={false}
        onPress={() => router.navigate('/settings/currency')}
      />
      <LabelRow
        icon="calendar-outline"
        title="Week starts on"
        value={WEEKDAY_NAMES[weekStartsOn]}
        isFirst={false}
        isLast={false}
        onPress={() => router.navigate('/settings/week-start')}
      />
      <LabelRow
        icon="hourglass-outline"
        title="Clients pay within"
        value={pluralize(paymentTermDays, 'day')}
        isFirst={false}
        onPress={() => router.navigate('/payment-term')}
      />

      <SectionHeading title="Your data" />
      <LabelRow
        icon="archive-outline"
        title="Save a backup"
        subtitle="Keep it somewhere off this phone"
        isLast={false}
        onPress={() => router.navigate('/settings/backup')}
      />
      <LabelRow
        icon="refresh-outline"
        title="Restore from a backup"
        subtitle="You see what’s in it first"
        isFirst={false}
        isLast={false}
        onPress={() => router.navigate('/settings/restore')}
      />
      <LabelRow
        icon="grid-outline"
        title="Export a spreadsheet"
        subtitle="Projects or payments, as CSV"
        isFirst={false}
        onPress={() => router.navigate('/settings/export')}
      />

      <CanvasNote>{'Your data lives only on this phone.\nNo account, no internet.'}</CanvasNote>
      <CanvasNote>{`Version ${Constants.expoConfig?.version}`}</CanvasNote>
    </ScrollScreen>
  );
}

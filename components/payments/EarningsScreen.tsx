import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useCalendar } from '@/contexts/RegionalContext';
import { useScreenSnapshot } from '@/hooks/useScreenSnapshot';
import { getYear } from '@/utils/calendarDate';
import { listEarningYears, listPaymentsInYear, rankClientsByEarnings } from '@/utils/earnings';
import { ChoiceChipGroup } from '../common/ChoiceChipGroup';
import { IconButton } from '../common/IconButton';
import { MessageCard } from '../common/MessageCard';
import { SectionHeading } from '../common/SectionHeading';
import { ListScreen, SHORT_ROW_BATCHING } from '../navigation/ListScreen';
import { ScreenTitleBar } from '../navigation/ScreenTitleBar';
import { ClientEarningsRow } from './ClientEarningsRow';
import { YearEarningsCard } from './YearEarningsCard';

export function EarningsScreen(): ReactElement {
  const { projects } = useScreenSnapshot();
  const { today, timeZone } = useCalendar();
  const [pickedYear, setPickedYear] = useState<number | null>(null);

  const years = listEarningYears(projects, getYear(today));
  const year = years.find((listedYear) => listedYear === pickedYear) ?? getYear(today);
  const payments = listPaymentsInYear(projects, year);
  const clients = rankClientsByEarnings(projects, year, timeZone);
  const hasPayments = payments.length > 0;

  const exportButton = (
    <IconButton
      icon="share-outline"
      accessibilityLabel={`Export ${year} payments`}
      onPress={() => router.navigate({ pathname: '/settings/export', params: { year } })}
    />
  );

  return (
    <ListScreen
      {...SHORT_ROW_BATCHING}
      header={
        <>
          <ScreenTitleBar
            title="Earnings"
            summary="Money received"
            hasBackButton
            action={hasPayments && exportButton}
          />
          <ChoiceChipGroup
            accessibilityLabel="Year"
            surface="canvas"
            options={years.map((value) => ({ value, label: String(value) }))}
            selectedValue={year}
            onSelect={setPickedYear}
          />
        </>
      }
      subheader={
        hasPayments && (
          <>
            <YearEarningsCard key={year} year={year} payments={payments} />
            <SectionHeading title="By client" />
          </>
        )
      }
      data={clients}
      keyExtractor={(client) => client.clientId}
      renderItem={({ item, index }) => (
        <ClientEarningsRow
          client={item}
          isFirst={index === 0}
          isLast={index === clients.length - 1}
        />
      )}
      ListEmptyComponent={
        <MessageCard
          icon="bar-chart-outline"
          title={`Nothing earned in ${year}`}
          message="Payments appear here in the month you received them."
        />
      }
    />
  );
}

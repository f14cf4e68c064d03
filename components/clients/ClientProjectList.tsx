import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useCalendar, useFormatters } from '@/contexts/RegionalContext';
import type { JoinedProject } from '@/types/model';
import type { ClientSummary } from '@/utils/clientSummaries';
import { sumAmounts } from '@/utils/paymentRules';
import { selectProjects } from '@/utils/projectFilters';
import { IconButton } from '../common/IconButton';
import { SectionHeading } from '../common/SectionHeading';
import { INITIAL_CARD_COUNT, ListScreen } from '../navigation/ListScreen';
import { ScreenTitleBar } from '../navigation/ScreenTitleBar';
import { ProjectListItem } from '../projects/ProjectListItem';
import { ClientTotalsLabel } from './ClientTotalsLabel';

const GROUPS = [
  { title: 'Active', filter: 'all' },
  { title: 'Invoiced', filter: 'waiting' },
  { title: 'Paid', filter: 'paid' },
] as const;

type ListRow = JoinedProject | { id: string; title: string; amountMinor: number };

interface ClientProjectListProps {
  client: ClientSummary;
}

export function ClientProjectList({ client }: ClientProjectListProps): ReactElement {
  const calendar = useCalendar();
  const { formatAmount } = useFormatters();
  const rows = GROUPS.flatMap(({ title, filter }): ListRow[] => {
    const projects = selectProjects(client.projects, filter, calendar);
    return projects.length === 0
      ? []
      : [{ id: `heading:${filter}`, title, amountMinor: sumAmounts(projects) }, ...projects];
  });

  const renameButton = (
    <IconButton
      icon="pencil"
      accessibilityLabel="Rename client"
      onPress={() =>
        router.navigate({ pathname: '/rename-client/[id]', params: { id: client.id } })
      }
    />
  );

  return (
    <ListScreen
      header={
        <ScreenTitleBar title={client.name} summary="Client" hasBackButton action={renameButton} />
      }
      subheader={<ClientTotalsLabel client={client} />}
      data={rows}
      // The first row is a heading.
      initialNumToRender={INITIAL_CARD_COUNT + 1}
      keyExtractor={(row) => row.id}
      renderItem={({ item }) =>
        'title' in item ? (
          <SectionHeading title={item.title} detail={formatAmount(item.amountMinor)} />
        ) : (
          <ProjectListItem project={item} />
        )
      }
    />
  );
}

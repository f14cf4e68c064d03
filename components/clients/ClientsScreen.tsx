import type { ReactElement } from 'react';
import { useFormatters } from '@/contexts/RegionalContext';
import { useScreenSnapshot } from '@/hooks/useScreenSnapshot';
import { listClientSummaries } from '@/utils/clientSummaries';
import { sumAmounts } from '@/utils/paymentRules';
import { pluralize } from '@/utils/pluralize';
import { MessageCard } from '../common/MessageCard';
import { ListScreen } from '../navigation/ListScreen';
import { ScreenTitleBar } from '../navigation/ScreenTitleBar';
import { AddProjectButton } from '../projects/AddProjectButton';
import { ClientListItem } from './ClientListItem';

export function ClientsScreen(): ReactElement {
  const { projects } = useScreenSnapshot();
  const { collator, formatAmount } = useFormatters();
  const clients = listClientSummaries(projects, collator);

  return (
    <ListScreen
      header={
        <ScreenTitleBar
          title="Clients"
          summary={`${pluralize(clients.length, 'client')} · ${formatAmount(sumAmounts(projects))}`}
        />
      }
      data={clients}
      keyExtractor={(client) => client.id}
      renderItem={({ item }) => <ClientListItem client={item} />}
      ListEmptyComponent={
        <MessageCard
          icon="people-outline"
          title="Clients appear when you add projects."
          message="You’ll see how much work and money each one brings."
        >
          <AddProjectButton />
        </MessageCard>
      }
    />
  );
}

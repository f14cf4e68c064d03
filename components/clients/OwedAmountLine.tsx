import type { ReactElement } from 'react';
import { useFormatters } from '@/contexts/RegionalContext';
import { describeOwedAmount, type ClientSummary } from '@/utils/clientSummaries';
import { AppText } from '../common/AppText';

interface OwedAmountLineProps {
  client: ClientSummary;
}

export function OwedAmountLine({ client }: OwedAmountLineProps): ReactElement | null {
  const text = describeOwedAmount(client, useFormatters());
  if (text === null) return null;
  return (
    <AppText variant="captionStrong" color={client.owedMinor > 0 ? 'amount' : 'success'}>
      {text}
    </AppText>
  );
}

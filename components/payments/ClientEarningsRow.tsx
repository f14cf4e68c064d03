import type { ReactElement } from 'react';
import type { ClientEarnings } from '@/utils/earnings';
import { pluralize } from '@/utils/pluralize';
import { AmountLabelRow } from '../common/AmountLabelRow';
import type { FabricLabelProps } from '../common/FabricLabel';

interface ClientEarningsRowProps extends FabricLabelProps {
  client: ClientEarnings;
}

function describePayments({ paymentCount, averageDaysToPay }: ClientEarnings): string {
  const countText = pluralize(paymentCount, 'payment');
  if (averageDaysToPay === null) return countText;
  return `${countText} · pays ${averageDaysToPay === 0 ? 'at once' : `in ${pluralize(averageDaysToPay, 'day')}`}`;
}

export function ClientEarningsRow({ client, ...labelProps }: ClientEarningsRowProps): ReactElement {
  return (
    <AmountLabelRow
      {...labelProps}
      title={client.clientName}
      subtitle={describePayments(client)}
      amountMinor={client.amountMinor}
    />
  );
}

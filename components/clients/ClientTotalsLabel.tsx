import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/designTokens';
import type { ClientSummary } from '@/utils/clientSummaries';
import { pluralize } from '@/utils/pluralize';
import { AmountText } from '../common/AmountText';
import { AppText } from '../common/AppText';
import { FabricLabel } from '../common/FabricLabel';
import { OwedAmountLine } from './OwedAmountLine';

interface ClientTotalsLabelProps {
  client: ClientSummary;
}

export function ClientTotalsLabel({ client }: ClientTotalsLabelProps): ReactElement {
  const { total, active, invoiced } = client;
  const columns = [
    { caption: pluralize(total.projectCount, 'project'), subtotal: total, color: 'amount' },
    { caption: `${active.projectCount} active`, subtotal: active, color: 'text' },
    { caption: `${invoiced.projectCount} invoiced`, subtotal: invoiced, color: 'text' },
  ] as const;

  return (
    <FabricLabel>
      <View style={styles.content}>
        <View style={styles.columns}>
          {columns.map(({ caption, subtotal, color }) => (
            <View key={caption} accessible>
              <AppText variant="caption" color="textSecondary">
                {caption}
              </AppText>
              <AmountText amountMinor={subtotal.amountMinor} variant="amountSmall" color={color} />
            </View>
          ))}
        </View>
        <OwedAmountLine client={client} />
      </View>
    </FabricLabel>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.sm, paddingVertical: space.xs },
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
    rowGap: space.sm,
  },
});

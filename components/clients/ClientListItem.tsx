import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '@/constants/designTokens';
import { useFormatters } from '@/contexts/RegionalContext';
import { describeOwedAmount, type ClientSummary } from '@/utils/clientSummaries';
import { pluralize } from '@/utils/pluralize';
import { AmountText } from '../common/AmountText';
import { AppText } from '../common/AppText';
import { FabricLabel } from '../common/FabricLabel';
import { TouchTarget } from '../common/TouchTarget';
import { OwedAmountLine } from './OwedAmountLine';

interface ClientListItemProps {
  client: ClientSummary;
}

export function ClientListItem({ client }: ClientListItemProps): ReactElement {
  const formatters = useFormatters();
  const { formatAmount } = formatters;
  const countText = pluralize(client.total.projectCount, 'project');
  const segments = [
    {
      text: `Active ${formatAmount(client.active.amountMinor)}`,
      weight: client.active.amountMinor,
      style: styles.active,
    },
    {
      text: `Invoiced ${formatAmount(client.invoiced.amountMinor)}`,
      weight: client.invoiced.amountMinor,
      style: styles.invoiced,
    },
  ];
  const labelParts = [
    client.name,
    formatAmount(client.total.amountMinor),
    countText,
    describeOwedAmount(client, formatters),
    ...segments.map(({ text }) => text),
  ];

  return (
    <TouchTarget
      testID="client-row"
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={() => router.navigate({ pathname: '/clients/[id]', params: { id: client.id } })}
      style={styles.item}
    >
      <FabricLabel>
        <View style={styles.content}>
          <View>
            <View style={styles.line}>
              <AppText variant="heading" color="primary">
                {client.name}
              </AppText>
              <AmountText amountMinor={client.total.amountMinor} variant="amountSmall" />
            </View>
            <View style={styles.line}>
              <AppText variant="caption" color="textSecondary">
                {countText}
              </AppText>
              <OwedAmountLine client={client} />
            </View>
          </View>
          <View style={styles.bar}>
            {segments.map(({ text, weight, style }) => (
              <View key={text} style={[style, { flexGrow: weight }]} />
            ))}
          </View>
          <View style={styles.line}>
            {segments.map(({ text, style }) => (
              <View key={text} style={styles.legend}>
                <View style={[styles.dot, style]} />
                <AppText variant="caption" color="textSecondary">
                  {text}
                </AppText>
              </View>
            ))}
          </View>
        </View>
      </FabricLabel>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  item: { marginBottom: space.lg - space.xs },
  content: { gap: space.sm, paddingVertical: space.xxs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  bar: {
    flexDirection: 'row',
    height: space.xs,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
  legend: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: space.xs },
  dot: { width: 2 * space.xs, height: 2 * space.xs, borderRadius: radii.pill },
  active: { backgroundColor: colors.primary },
  invoiced: { backgroundColor: colors.brassMuted },
});

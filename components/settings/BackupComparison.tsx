import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, space, colors } from '@/constants/designTokens';
import { useStoreValue } from '@/contexts/ProjectStoreContext';
import type { Dataset } from '@/types/model';
import { listPayments } from '@/utils/paymentRules';
import { AppText } from '../common/AppText';

const MAX_TEXT_SCALE = 1.2;

interface BackupComparisonProps {
  backup: Dataset;
}

/** A table of what the backup holds beside what the phone holds. */
export function BackupComparison({ backup }: BackupComparisonProps): ReactElement {
  const projects = useStoreValue('projects');
  const settings = useStoreValue('settings');
  const rows = [
    ['Projects', backup.projects.length, projects.length],
    ['Clients', backup.clients.length, new Set(projects.map(({ clientId }) => clientId)).size],
    ['Payments', backup.payments.length, listPayments(projects).length],
    ['Currency', backup.settings.currencyCode, settings.currencyCode],
  ] as const;

  const textProps = { maxFontSizeMultiplier: MAX_TEXT_SCALE, style: styles.cell };
  return (
    <View style={styles.table}>
      <View aria-hidden style={styles.row}>
        <View style={styles.cell} />
        <AppText {...textProps} variant="captionStrong" color="primary" isCentered>
          Backup
        </AppText>
        <AppText {...textProps} variant="captionStrong" color="textSecondary" isCentered>
          This phone
        </AppText>
      </View>
      {rows.map(([label, backupValue, phoneValue]) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${backupValue} in the backup, ${phoneValue} on this phone`}
          style={[styles.row, styles.divider]}
        >
          <AppText {...textProps} variant="label">
            {label}
          </AppText>
          <AppText {...textProps} variant="heading" color="primary" isCentered>
            {backupValue}
          </AppText>
          <AppText {...textProps} color="textSecondary" isCentered>
            {phoneValue}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { marginBottom: space.md },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.sm },
  divider: { borderTopWidth: sizes.border, borderTopColor: colors.divider },
  cell: { flex: 1 },
});

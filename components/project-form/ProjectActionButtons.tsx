import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/designTokens';
import type { ProjectTransition } from '@/types/projectForm';
import { ActionButton } from '../common/ActionButton';
import { SectionHeading } from '../common/SectionHeading';

interface ProjectActionButtonsProps {
  stage: 'active' | 'invoiced' | 'paid';
  isDisabled: boolean;
  onTransition: (transition: ProjectTransition) => void;
  onSendReminder: () => void;
  onDuplicate: () => void;
  onDelete: () => void;
}

export function ProjectActionButtons({
  stage,
  isDisabled,
  onTransition,
  onSendReminder,
  onDuplicate,
  onDelete,
}: ProjectActionButtonsProps): ReactElement {
  const buttonProps = { appearance: 'outlined', isDisabled, style: styles.button } as const;
  return (
    <View style={styles.section}>
      <SectionHeading title="Next step" surface="kraft" />
      {stage === 'invoiced' && (
        <View style={styles.row}>
          <ActionButton
            {...buttonProps}
            label="Mark paid"
            icon="cash-outline"
            color="success"
            onPress={() => onTransition('pay')}
          />
          <ActionButton
            {...buttonProps}
            label="Send reminder"
            icon="paper-plane-outline"
            onPress={onSendReminder}
          />
        </View>
      )}
      {stage === 'active' ? (
        <ActionButton
          {...buttonProps}
          label="Mark invoiced"
          icon="receipt-outline"
          onPress={() => onTransition('invoice')}
        />
      ) : (
        <ActionButton
          {...buttonProps}
          label="Move back to active"
          icon="arrow-undo-outline"
          onPress={() => onTransition('reactivate')}
        />
      )}
      <View style={styles.row}>
        <ActionButton
          {...buttonProps}
          label="Duplicate"
          icon="copy-outline"
          onPress={onDuplicate}
        />
        <ActionButton
          {...buttonProps}
          label="Delete"
          icon="trash-outline"
          color="error"
          onPress={onDelete}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  button: { flexGrow: 1 },
});

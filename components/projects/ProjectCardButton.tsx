import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { sizes, space } from '@/constants/designTokens';
import { useCalendar, useFormatters } from '@/contexts/RegionalContext';
import type { JoinedProject } from '@/types/model';
import { isPaid } from '@/utils/paymentRules';
import { describeProject } from '@/utils/projectDescriptions';
import { AmountText } from '../common/AmountText';
import { AppText } from '../common/AppText';
import { KraftCard } from '../common/KraftCard';
import { MarkerText } from '../common/MarkerText';
import { TouchTarget } from '../common/TouchTarget';
import { DueDateSticker } from './DueDateSticker';
import { InkStamp } from './InkStamp';

const AMOUNT_RESERVED_WIDTH = 2 * (sizes.cardInset + space.lg) + sizes.sticker + space.sm;

interface ProjectCardButtonProps extends Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  project: JoinedProject;
  /** Returns false when a press must not open the form. */
  canOpen?: () => boolean;
}

function renderNote(text: string | null, isAlert = false): ReactElement | null {
  if (text === null) return null;
  return (
    <AppText variant="note" color={isAlert ? 'error' : 'textSecondary'}>
      {text}
    </AppText>
  );
}

export function ProjectCardButton({
  project,
  canOpen,
  ...accessibilityProps
}: ProjectCardButtonProps): ReactElement {
  const description = describeProject(project, useCalendar(), useFormatters());

  function openForm(): void {
    if (canOpen?.() !== false)
      router.navigate({ pathname: '/project/[id]', params: { id: project.id } });
  }

  return (
    <TouchTarget
      {...accessibilityProps}
      testID="project-card"
      accessibilityLabel={description.accessibilityLabel}
      accessibilityHint="Opens the project"
      onPress={openForm}
      pressedStyle={styles.pressed}
    >
      <KraftCard>
        <View style={styles.details}>
          <MarkerText variant="marker" numberOfLines={3}>
            {project.name}
          </MarkerText>
          <InkStamp text={project.clientName} color="primary" />
          <View style={styles.line}>
            <AmountText
              amountMinor={project.amountMinor}
              variant="amount"
              reservedWidth={AMOUNT_RESERVED_WIDTH}
            />
            {renderNote(description.dueText, description.isOverdue)}
            {renderNote(description.balanceText)}
            {isPaid(project) && <InkStamp text="PAID" color="success" />}
          </View>
        </View>

        {project.status === 'invoiced' && (
          <View style={[styles.line, styles.invoiceLine]}>
            {renderNote(description.invoiceText)}
            {renderNote(description.paymentText, description.isLate)}
          </View>
        )}
        <DueDateSticker deadline={description.deadline} isOverdue={description.isOverdue} />
      </KraftCard>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  details: { marginRight: sizes.sticker + space.sm, alignItems: 'flex-start', gap: space.xxs + 1 },
  line: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.md,
  },
  invoiceLine: { justifyContent: 'space-between', marginTop: space.xxs, columnGap: space.sm },
  pressed: { transform: [{ translateY: -space.xs }] },
});

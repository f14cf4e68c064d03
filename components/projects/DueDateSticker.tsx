import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '@/constants/designTokens';
import { useCalendar, useFormatters } from '@/contexts/RegionalContext';
import type { CalendarDate } from '@/types/model';
import { getYear } from '@/utils/calendarDate';
import { AppText } from '../common/AppText';
import { StickerFace } from '../decoration/StickerFace';

interface DueDateStickerProps {
  dueDate: CalendarDate | null;
  isOverdue: boolean;
}

export function DueDateSticker({ dueDate, isOverdue }: DueDateStickerProps): ReactElement {
  const { today } = useCalendar();
  const { formatShortMonth } = useFormatters();

  if (dueDate === null) {
    return (
      <View style={styles.sticker}>
        <StickerFace appearance="empty" />
        <AppText variant="stickerLabel" color="textSecondary" isCentered>
          {'NO\nDATE'}
        </AppText>
      </View>
    );
  }

  const color = isOverdue ? 'sticker' : 'text';
  return (
    <View style={[styles.sticker, isOverdue ? styles.rotatedLeft : styles.rotatedRight]}>
      <StickerFace appearance={isOverdue ? 'overdue' : 'plain'} />
      <AppText variant="stickerLabel" color={color}>
        {formatShortMonth(dueDate).toUpperCase()}
      </AppText>
      <AppText variant="stickerDay" color={color}>
        {Number(dueDate.slice(8))}
      </AppText>
      {getYear(dueDate) !== getYear(today) && (
        <AppText variant="stickerYear" color={color}>
          {getYear(dueDate)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sticker: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.sticker,
    height: sizes.sticker,
  },
  rotatedLeft: { transform: [{ rotate: '-5deg' }] },
  rotatedRight: { transform: [{ rotate: '5deg' }] },
});

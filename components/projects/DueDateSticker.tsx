import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, space } from '@/constants/designTokens';
import type { DeadlineParts } from '@/utils/projectDescriptions';
import { AppText } from '../common/AppText';
import { StickerFace } from '../decoration/StickerFace';

interface DueDateStickerProps {
  deadline: DeadlineParts | null;
  isOverdue: boolean;
}

/** Positioned in the top right corner of its card. */
export function DueDateSticker({ deadline, isOverdue }: DueDateStickerProps): ReactElement {
  if (deadline === null) {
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
        {deadline.month.toUpperCase()}
      </AppText>
      <AppText variant="stickerDay" color={color}>
        {deadline.day}
      </AppText>
      {deadline.year !== null && (
        <AppText variant="stickerYear" color={color}>
          {deadline.year}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sticker: {
    position: 'absolute',
    top: space.lg - space.xxs,
    right: space.lg - space.xxs,
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.sticker,
    height: sizes.sticker,
  },
  rotatedLeft: { transform: [{ rotate: '-5deg' }] },
  rotatedRight: { transform: [{ rotate: '5deg' }] },
});

import type { PropsWithChildren, ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, sizes, space, type ColorName } from '@/constants/designTokens';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { CardPocket } from './CardPocket';
import { KraftCard } from './KraftCard';
import { MarkerText } from './MarkerText';

// A longer title would wrap at the large size.
const MAX_LARGE_TITLE_LENGTH = 21;

export interface MessageCardProps extends PropsWithChildren {
  title: string;
  message: string;
  detail?: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** Replaces the icon with a progress indicator. */
  isBusy?: boolean;
}

/** The empty, working and error states of every screen. `children` are its actions. */
export function MessageCard({
  title,
  message,
  detail,
  icon,
  iconColor = 'primary',
  isBusy = false,
  children,
}: MessageCardProps): ReactElement {
  return (
    <CardPocket>
      <KraftCard>
        <View style={styles.content}>
          {isBusy && <ActivityIndicator aria-label={title} size="large" color={colors.primary} />}
          {icon && !isBusy && <AppIcon name={icon} color={iconColor} size={sizes.iconHero} />}
          <MarkerText
            role="heading"
            variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'marker' : 'markerTitle'}
            isCentered
          >
            {title}
          </MarkerText>
          <AppText color="textSecondary" isCentered>
            {message}
          </AppText>
          {!!detail && (
            <AppText variant="captionStrong" color="textSecondary" isCentered>
              {detail}
            </AppText>
          )}
          {!!children && <View style={styles.actions}>{children}</View>}
        </View>
      </KraftCard>
    </CardPocket>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: space.sm, paddingTop: space.lg, paddingBottom: space.md },
  actions: { alignSelf: 'stretch', gap: space.xs, marginTop: space.md },
});

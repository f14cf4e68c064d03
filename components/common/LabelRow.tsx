import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, space, type ColorName } from '@/constants/designTokens';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { FabricLabel, type FabricLabelProps } from './FabricLabel';
import { TouchTarget } from './TouchTarget';

export interface LabelRowProps extends FabricLabelProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  icon?: IconName;
  /** Displayed after the title, and read by screen readers. */
  value?: string;
  /** Displayed in place of `value`. */
  valueElement?: ReactNode;
  onPress?: () => void;
  /** Makes a pressable row a radio button, with a check mark in place of the chevron. */
  isSelected?: boolean;
}

export function LabelRow({
  title,
  titleColor = 'text',
  subtitle,
  icon,
  value,
  valueElement,
  onPress,
  isSelected,
  isFirst,
  isLast,
}: LabelRowProps): ReactElement {
  const isRadio = isSelected !== undefined;
  const accessibilityLabel = [title, value, subtitle].filter(Boolean).join(', ');
  const chevron = onPress && !isRadio && (
    <AppIcon name="chevron-forward" color="textSecondary" size={sizes.iconSmall} />
  );
  const label = (
    <FabricLabel isFirst={isFirst} isLast={isLast}>
      <View style={styles.row}>
        {icon && <AppIcon name={icon} color="primary" size={sizes.iconLarge} />}
        <View style={styles.content}>
          <View style={styles.row}>
            <View style={styles.titleLine}>
              <AppText
                variant={titleColor === 'primary' ? 'heading' : 'bodyStrong'}
                color={titleColor}
              >
                {title}
              </AppText>
              {valueElement ?? (!!value && <AppText color="textSecondary">{value}</AppText>)}
            </View>
            {!!value && chevron}
          </View>
          {!!subtitle && (
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
        {isRadio && (
          <AppIcon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            color={isSelected ? 'primary' : 'inputBorder'}
            size={sizes.iconLarge}
          />
        )}
        {!value && chevron}
      </View>
    </FabricLabel>
  );

  if (!onPress) {
    return (
      <View accessible role="group" aria-label={accessibilityLabel}>
        {label}
      </View>
    );
  }
  return (
    <TouchTarget
      accessibilityLabel={accessibilityLabel}
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isSelected}
      onPress={onPress}
    >
      {label}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  content: { flex: 1 },
  titleLine: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/designTokens';
import { ChoiceChip, type ChoiceChipProps } from './ChoiceChip';

export interface ChipOption<Value> {
  value: Value;
  label: string;
}

interface ChoiceChipGroupProps<Value> extends Pick<ChoiceChipProps, 'surface'> {
  accessibilityLabel: string;
  options: ChipOption<Value>[];
  onSelect: (value: Value) => void;
  /** Makes the chips a radio group. Null selects none. */
  selectedValue?: Value | null;
}

export function ChoiceChipGroup<Value>({
  accessibilityLabel,
  surface,
  options,
  selectedValue,
  onSelect,
}: ChoiceChipGroupProps<Value>): ReactElement {
  const isRadioGroup = selectedValue !== undefined;
  return (
    <View
      role={isRadioGroup ? 'radiogroup' : 'group'}
      aria-label={accessibilityLabel}
      style={styles.group}
    >
      {options.map(({ value, label }) => (
        <ChoiceChip
          key={label}
          label={label}
          surface={surface}
          isSelected={isRadioGroup ? value === selectedValue : undefined}
          onPress={() => onSelect(value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, rowGap: space.xxs },
});

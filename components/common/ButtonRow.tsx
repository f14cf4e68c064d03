import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/designTokens';
import { ActionButton, type ActionButtonProps } from './ActionButton';

interface ButtonRowProps {
  buttons: Pick<ActionButtonProps, 'label' | 'icon' | 'color' | 'onPress'>[];
  isDisabled: boolean;
}

/** Outlined buttons that share a line and wrap when they do not fit. */
export function ButtonRow({ buttons, isDisabled }: ButtonRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <ActionButton
          key={button.label}
          {...button}
          appearance="outlined"
          isDisabled={isDisabled}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  button: { flexGrow: 1 },
});

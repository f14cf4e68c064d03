import { useNavigation } from 'expo-router';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, opacities, radii, sizes, space } from '@/constants/designTokens';
import { CanvasBackground } from '../decoration/CanvasBackground';
import { DashedRule } from '../decoration/DashedRule';
import { KraftBackground } from '../decoration/KraftBackground';
import { ActionButton } from './ActionButton';
import { SheetHeader } from './SheetHeader';

// iOS presents a modal route as a sheet. Elsewhere it is full-screen, and this component draws one.
const IS_NATIVE_SHEET = Platform.OS === 'ios';

// Keeps an error and a row of suggestions visible below the focused field.
const FOCUSED_FIELD_MARGIN = 2 * sizes.touchTarget;

interface FormSheetProps extends PropsWithChildren {
  title: string;
  isSaving: boolean;
  onSave: () => void;
}

/** A modal route's content: scrolling fields above a footer that follows the keyboard. */
export function FormSheet({ title, isSaving, onSave, children }: FormSheetProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { height } = useSafeAreaFrame();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={styles.backdrop}>
      {!IS_NATIVE_SHEET && (
        <View style={styles.dimmedCanvas}>
          <CanvasBackground />
        </View>
      )}
      <View
        style={[
          styles.sheet,
          !IS_NATIVE_SHEET && [styles.drawnSheet, { marginTop: insets.top + space.sm }],
        ]}
      >
        <KraftBackground gradientHeight={height} cornerRadius={0} />
        <SheetHeader title={title} onSwipeDown={IS_NATIVE_SHEET ? undefined : navigation.goBack} />
        <KeyboardAwareScrollView
          bottomOffset={footerHeight - insets.bottom + FOCUSED_FIELD_MARGIN}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.fields}
        >
          {children}
        </KeyboardAwareScrollView>
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            style={[styles.footer, { paddingBottom: insets.bottom + space.md }]}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            <DashedRule color="inputBorder" />
            <View style={styles.buttons}>
              <ActionButton
                label="Cancel"
                appearance="outlined"
                color="text"
                isDisabled={isSaving}
                onPress={navigation.goBack}
                style={styles.cancel}
              />
              <ActionButton label="Save" isBusy={isSaving} onPress={onSave} style={styles.save} />
            </View>
          </View>
        </KeyboardStickyView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.holeShade },
  dimmedCanvas: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 3 * space.xxl,
    opacity: opacities.disabled,
  },
  sheet: { flex: 1, overflow: 'hidden', backgroundColor: colors.kraft },
  drawnSheet: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  fields: { gap: space.lg - space.xxs, padding: space.lg, paddingTop: space.xs },
  footer: { gap: space.md, backgroundColor: colors.kraftBottom },
  buttons: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.lg },
  cancel: { flexGrow: 1 },
  save: { flexGrow: 5 },
});

import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';
import type { HapticEffect } from './PlatformServices';

// These Android types need no VIBRATE permission and exist on every supported API level.
const ANDROID_EFFECTS: Record<HapticEffect, AndroidHaptics> = {
  tap: AndroidHaptics.Virtual_Key,
  threshold: AndroidHaptics.Clock_Tick,
  commit: AndroidHaptics.Long_Press,
};

const IOS_EFFECTS: Record<HapticEffect, ImpactFeedbackStyle> = {
  tap: ImpactFeedbackStyle.Light,
  threshold: ImpactFeedbackStyle.Rigid,
  commit: ImpactFeedbackStyle.Medium,
};

export function playHaptic(effect: HapticEffect): void {
  const playback =
    Platform.OS === 'android'
      ? performAndroidHapticsAsync(ANDROID_EFFECTS[effect])
      : impactAsync(IOS_EFFECTS[effect]);
  // A device without a haptic engine rejects the call, which must not affect the action.
  playback.catch(() => undefined);
}

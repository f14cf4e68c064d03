import type { PropsWithChildren, ReactNode } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** Places toasts above iOS sheets. sonner-native's own overlay would confine VoiceOver to them. */
export function ToastOverlay({ children }: PropsWithChildren): ReactNode {
  if (Platform.OS !== 'ios') return children;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}

import type { PropsWithChildren, ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet } from 'react-native';
import { FadeInDown, FadeOut } from 'react-native-reanimated';
import { toast, Toaster } from 'sonner-native';
import { durationsMs, space } from '@/constants/designTokens';
import { TOAST_TIMEOUT_MS } from '@/constants/limits';
import { ToastContext, type ToastPresenter, type UndoToastRequest } from '@/contexts/ToastContext';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';
import { createId } from '@/services/createId';
import { ToastBanner, type ToastBannerProps } from './ToastBanner';
import { ToastOverlay } from './ToastOverlay';

// sonner-native evicts toasts beyond this count, which is more than a user can cause in one timeout.
const MAX_TOAST_COUNT = 20;

const TOAST_ANIMATION = {
  enter: FadeInDown.duration(durationsMs.short),
  exit: FadeOut.duration(durationsMs.short),
};

function showToast(id: string, bannerProps: Omit<ToastBannerProps, 'onTimeout'>): void {
  // The banner owns the timeout, because a tap pauses sonner-native's timer and never resumes it.
  // A new key restarts the timeout when a toast with the same id is replaced.
  const banner = (
    <ToastBanner key={createId()} {...bannerProps} onTimeout={() => toast.dismiss(id)} />
  );
  toast.custom(banner, { id, duration: Infinity });
  // sonner-native announces nothing on iOS.
  const { message, onUndo } = bannerProps;
  AccessibilityInfo.announceForAccessibility(onUndo ? `${message}. Undo is available.` : message);
}

function showUndoToast(id: string, request: UndoToastRequest): void {
  let isUsed = false;

  async function runUndo(): Promise<void> {
    if (isUsed) return;
    isUsed = true;
    toast.dismiss(id);
    if (!(await request.onUndo())) showUndoToast(id, request);
  }

  showToast(id, {
    message: request.message,
    timeoutMs: request.timeoutMs ?? TOAST_TIMEOUT_MS,
    onUndo: () => void runUndo(),
  });
}

const TOAST_PRESENTER: ToastPresenter = {
  showInfo: (message) => showToast('info', { message, timeoutMs: TOAST_TIMEOUT_MS }),
  showError(message) {
    // The keyboard would cover the toast.
    Keyboard.dismiss();
    showToast('error', { message, timeoutMs: TOAST_TIMEOUT_MS, isError: true });
  },
  showUndo(request) {
    const id = createId();
    Keyboard.dismiss();
    showUndoToast(id, request);
    return () => void toast.dismiss(id);
  },
  dismissAll: () => void toast.dismiss(),
};

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const { clearance } = useTabBarLayout();
  return (
    <ToastContext value={TOAST_PRESENTER}>
      {children}
      <Toaster
        position="bottom-center"
        offset={clearance}
        gap={space.sm}
        visibleToasts={MAX_TOAST_COUNT}
        animation={TOAST_ANIMATION}
        swipeToDismissDirection="left"
        positionerStyle={styles.positioner}
        ToasterOverlayWrapper={ToastOverlay}
      />
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  // Android delivers no touch to a toast that is translated beyond its container's bounds.
  positioner: { top: 0 },
});

import type { PropsWithChildren, ReactElement } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { toast, Toaster } from 'sonner-native';
import { space } from '@/constants/designTokens';
import { TOAST_TIMEOUT_MS } from '@/constants/limits';
import { ToastContext, type ToastPresenter, type UndoToastRequest } from '@/contexts/ToastContext';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';
import { createId } from '@/services/createId';
import { ToastBanner, type ToastBannerProps } from './ToastBanner';

// sonner-native evicts toasts beyond this count, which is more than a user can cause in one timeout.
const MAX_TOAST_COUNT = 20;
// sonner-native adds this to each toast's duration.
const ENTER_ANIMATION_MS = 300;

function showToast(id: string, bannerProps: ToastBannerProps): void {
  // A new key restarts the countdown when a toast with the same id is replaced.
  toast.custom(<ToastBanner key={createId()} {...bannerProps} />, {
    id,
    duration: bannerProps.timeoutMs - ENTER_ANIMATION_MS,
  });
  // sonner-native announces nothing on iOS.
  const { message, onUndo } = bannerProps;
  AccessibilityInfo.announceForAccessibility(onUndo ? `${message}. Undo is available.` : message);
}

function showUndo(request: UndoToastRequest): void {
  const id = createId();
  let isUsed = false;

  async function runUndo(): Promise<void> {
    if (isUsed) return;
    isUsed = true;
    toast.dismiss(id);
    if (!(await request.onUndo())) showUndo(request);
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
    Keyboard.dismiss();
    showUndo(request);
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
        swipeToDismissDirection="left"
      />
    </ToastContext>
  );
}

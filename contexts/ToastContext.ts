import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface UndoToastRequest {
  message: string;
  /** Resolves to false on failure, which shows the toast again. */
  onUndo: () => Promise<boolean>;
  timeoutMs?: number;
}

export interface ToastPresenter {
  showInfo: (message: string) => void;
  showError: (message: string) => void;
  /** Returns a function that dismisses the toast. */
  showUndo: (request: UndoToastRequest) => () => void;
  dismissAll: () => void;
}

export const ToastContext = createContext<ToastPresenter | null>(null);

export function useToasts(): ToastPresenter {
  return useRequiredContext(ToastContext, 'ToastContext');
}

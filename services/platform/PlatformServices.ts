import type { ComponentType, PropsWithChildren, RefAttributes } from 'react';
import type { TextInput, TextInputProps, TextProps } from 'react-native';
import type { CalendarDate, Weekday } from '@/types/model';
import type { DeviceLocale } from '@/utils/deviceLocale';
import type { ProjectRepository } from '../database/ProjectRepository';

export type HapticEffect = 'tap' | 'threshold' | 'commit';

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  /** The iOS equivalent of `mimeType`. */
  uniformTypeIdentifier: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface PickedFile {
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface DatePickerProps {
  value: CalendarDate;
  timeZone: string;
  weekStartsOn: Weekday;
  onChange: (date: CalendarDate) => void;
  onClose: () => void;
}

/** The app's interface to the OS. */
export interface PlatformServices {
  openRepository: () => Promise<ProjectRepository>;
  readLocale: () => DeviceLocale;
  playHaptic: (effect: HapticEffect) => void;
  /** Resolves to true when the user confirms. */
  requestConfirmation: (request: ConfirmationRequest) => Promise<boolean>;
  shareMessage: (message: string) => Promise<void>;
  /** Resolves in the same way when the user cancels. */
  shareFile: (file: SharedFile) => Promise<void>;
  /** Passes the picked file to `readFile`. Resolves to null when the user cancels. */
  pickFile: <Result>(readFile: (file: PickedFile) => Promise<Result>) => Promise<Result | null>;
  /** Open while mounted. */
  DatePicker: ComponentType<DatePickerProps>;
  /** False when `DatePicker` presents its own dialog. */
  isDatePickerInline: boolean;
  /** Text that follows the OS text size. */
  ScalableText: ComponentType<TextProps>;
  ScalableTextInput: ComponentType<TextInputProps & RefAttributes<TextInput>>;
  /** Wraps the app and may override the safe-area frame and insets. */
  Viewport: ComponentType<PropsWithChildren>;
}

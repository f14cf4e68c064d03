import { getCalendars, getLocales } from 'expo-localization';
import { Fragment } from 'react';
import { Alert, Platform, Share, Text, TextInput } from 'react-native';
import type { DeviceLocale } from '@/utils/deviceLocale';
import { openExpoConnection } from '../database/expoConnection';
import { openSqliteRepository } from '../database/sqliteRepository';
import { AndroidDatePicker } from './AndroidDatePicker';
import { pickFile, shareFile } from './deviceFiles';
import { playHaptic } from './deviceHaptics';
import { IosDatePicker } from './IosDatePicker';
import type { ConfirmationRequest, PlatformServices } from './PlatformServices';

function readLocale(): DeviceLocale {
  const [{ languageTag, regionCode, currencyCode, decimalSeparator }] = getLocales();
  const [{ firstWeekday, timeZone }] = getCalendars();
  return {
    languageTag,
    regionCode,
    currencyCode,
    decimalSeparator,
    firstWeekday,
    timeZone: timeZone ?? 'UTC',
  };
}

function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      request.title,
      request.message,
      [
        { text: request.cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        { text: request.confirmLabel, style: 'destructive', onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

async function shareMessage(message: string): Promise<void> {
  await Share.share({ message });
}

export const deviceServices: PlatformServices = {
  openRepository: () => openSqliteRepository(openExpoConnection),
  readLocale,
  playHaptic,
  requestConfirmation,
  shareMessage,
  shareFile,
  pickFile,
  DatePicker: Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker,
  isDatePickerInline: Platform.OS !== 'android',
  ScalableText: Text,
  ScalableTextInput: TextInput,
  Viewport: Fragment,
};

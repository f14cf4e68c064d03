import { enableScreens } from 'react-native-screens';
import type { PlatformServices } from '@/services/platform/PlatformServices';
import type { DeviceLocale } from '@/utils/deviceLocale';
import { BrowserDatePicker } from './BrowserDatePicker';
import { requestConfirmation, shareMessage } from './browserDialogs';
import { pickFile, shareFile } from './browserFiles';
import { BrowserText, BrowserTextInput } from './BrowserText';
import { PhoneViewport } from './PhoneViewport';
import { getPreviewOptions } from './previewOptions';
import { openPreviewRepository } from './previewRepository';

function readLocale(): DeviceLocale {
  const { currencyCode, firstWeekday } = getPreviewOptions();
  const languageTag = navigator.language;
  return {
    languageTag,
    regionCode: new Intl.Locale(languageTag).region ?? null,
    currencyCode,
    decimalSeparator: (1.5).toLocaleString(languageTag).charAt(1),
    firstWeekday,
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}

/** Throws after the first call. The store reads the locale once, and then a render reads it. */
function createFailingLocaleReader(): () => DeviceLocale {
  let callCount = 0;
  return () => {
    callCount += 1;
    if (callCount > 1) throw new Error('The failRender parameter is set');
    return readLocale();
  };
}

export function createBrowserServices(): PlatformServices {
  // The options must be read before the router changes the URL.
  const options = getPreviewOptions();
  // Hides inactive tabs, as on a phone. It is off by default in a browser.
  enableScreens(true);

  return {
    openRepository: () => openPreviewRepository(options, readLocale()),
    readLocale: options.shouldFailRender ? createFailingLocaleReader() : readLocale,
    playHaptic: () => undefined,
    requestConfirmation,
    shareMessage,
    shareFile,
    pickFile,
    DatePicker: BrowserDatePicker,
    isDatePickerInline: true,
    ScalableText: BrowserText,
    ScalableTextInput: BrowserTextInput,
    Viewport: PhoneViewport,
  };
}

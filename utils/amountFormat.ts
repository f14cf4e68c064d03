export interface AmountNotation {
  decimalSeparator: '.' | ',';
  currencyCode: string;
  currencySymbol: string;
}

export interface AmountFormatter extends AmountNotation {
  formatAmount: (amountMinor: number) => string;
}

export function createAmountFormatter(
  languageTag: string,
  currencyCode: string,
  decimalSeparator: '.' | ',',
): AmountFormatter {
  const options = { style: 'currency', currency: currencyCode } as const;
  const defaultFormat = new Intl.NumberFormat(languageTag, options);
  // The default format of a zero-decimal currency such as JPY would round the stored hundredths.
  const fractionFormat =
    (defaultFormat.resolvedOptions().maximumFractionDigits ?? 0) >= 2
      ? defaultFormat
      : new Intl.NumberFormat(languageTag, {
          ...options,
          minimumFractionDigits: 2,
          maximumFractionDigits: 2,
        });

  return {
    decimalSeparator,
    currencyCode,
    // Hermes on iOS has no NumberFormat.formatToParts.
    currencySymbol: defaultFormat
      .format(0)
      .replace(/\p{Nd}(.\p{Nd}+)?|[\u200E\u200F\u061C]/gu, '')
      .trim(),
    formatAmount: (amountMinor) =>
      (amountMinor % 100 === 0 ? defaultFormat : fractionFormat).format(amountMinor / 100),
  };
}

/** Formats with two decimals, no grouping and no currency, for text inputs and CSV cells. */
export function formatPlainAmount(amountMinor: number, decimalSeparator: string): string {
  const digits = String(amountMinor).padStart(3, '0');
  return `${digits.slice(0, -2)}${decimalSeparator}${digits.slice(-2)}`;
}

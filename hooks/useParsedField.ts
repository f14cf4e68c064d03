import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { ParseResult } from '@/types/parseResult';

interface ParsedField<Value> {
  text: string;
  error: string | undefined;
  hasEdits: boolean;
  /** Also clears the error. */
  setText: (text: string) => void;
  /** Returns undefined after displaying and announcing the error. */
  validateText: () => Value | undefined;
}

/** The state of a form that has one text field. */
export function useParsedField<Value>(
  initialText: string,
  parseText: (text: string) => ParseResult<Value>,
): ParsedField<Value> {
  const [{ text, error }, setField] = useState<{ text: string; error?: string }>({
    text: initialText,
  });
  return {
    text,
    error,
    hasEdits: text !== initialText,
    setText: (nextText) => setField({ text: nextText }),
    validateText() {
      const result = parseText(text);
      setField({ text, error: result.error });
      if (result.error) AccessibilityInfo.announceForAccessibility(result.error);
      return result.value;
    },
  };
}

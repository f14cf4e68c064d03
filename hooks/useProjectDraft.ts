import { useState } from 'react';
import { AccessibilityInfo, type TextInput } from 'react-native';
import { useCalendar, useFormatters } from '@/contexts/RegionalContext';
import type {
  ProjectDraft,
  ProjectFieldErrors,
  ProjectFieldKey,
  ProjectValues,
} from '@/types/projectForm';
import { validateProjectDraft } from '@/utils/projectValidation';

export interface ProjectDraftController {
  draft: ProjectDraft;
  hasEdits: boolean;
  errors: ProjectFieldErrors;
  /** Applies `changes` and hides the error of `editedKey`. */
  updateDraft: (changes: Partial<ProjectDraft>, editedKey?: ProjectFieldKey) => void;
  /** Returns the values, or null after displaying every error and focusing the first. */
  validateDraft: () => ProjectValues | null;
  registerInput: (key: ProjectFieldKey, input: TextInput | null) => void;
  focusInput: (key: ProjectFieldKey) => void;
}

/** A date field takes no keyboard focus, so its error focuses the adjacent amount field. */
function getInputKey(errorKey: string): string {
  return errorKey.replace(/(invoicedOn|receivedOn)$/, 'amountText');
}

export function useProjectDraft(initialDraft: ProjectDraft): ProjectDraftController {
  const { today } = useCalendar();
  const formatter = useFormatters();
  const [draft, setDraft] = useState(initialDraft);
  const [visibleErrorKeys, setVisibleErrorKeys] = useState<string[]>([]);
  const [inputs] = useState(() => new Map<string, TextInput | null>());

  const validation = validateProjectDraft(draft, { initialDraft, today, formatter });
  const errorEntries = Object.entries(validation.errors);

  return {
    draft,
    hasEdits: JSON.stringify(draft) !== JSON.stringify(initialDraft),
    errors: Object.fromEntries(errorEntries.filter(([key]) => visibleErrorKeys.includes(key))),
    updateDraft(changes, editedKey) {
      setDraft((currentDraft) => ({ ...currentDraft, ...changes }));
      setVisibleErrorKeys((keys) => keys.filter((key) => key !== editedKey));
    },
    validateDraft() {
      setVisibleErrorKeys(errorEntries.map(([key]) => key));
      if (errorEntries[0]) {
        inputs.get(getInputKey(errorEntries[0][0]))?.focus();
        AccessibilityInfo.announceForAccessibility(Object.values(validation.errors).join('. '));
      }
      return validation.values;
    },
    registerInput(key, input) {
      inputs.set(key, input);
    },
    focusInput: (key) => inputs.get(key)?.focus(),
  };
}

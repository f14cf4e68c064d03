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

/** Unedited fields follow `initialDraft`, which an Undo can change while the form is open. */
export function useProjectDraft(initialDraft: ProjectDraft): ProjectDraftController {
  const { today } = useCalendar();
  const formatter = useFormatters();
  const [edits, setEdits] = useState<Partial<ProjectDraft>>({});
  const [visibleErrorKeys, setVisibleErrorKeys] = useState<string[]>([]);
  const [inputs] = useState(() => new Map<string, TextInput | null>());

  const draft = { ...initialDraft, ...edits };
  const validation = validateProjectDraft(draft, { initialDraft, today, formatter });
  const errorEntries = Object.entries(validation.errors);

  return {
    draft,
    hasEdits: JSON.stringify(draft) !== JSON.stringify(initialDraft),
    errors: Object.fromEntries(errorEntries.filter(([key]) => visibleErrorKeys.includes(key))),
    updateDraft(changes, editedKey) {
      setEdits((currentEdits) => ({ ...currentEdits, ...changes }));
      setVisibleErrorKeys((keys) => keys.filter((key) => key !== editedKey));
    },
    validateDraft() {
      setVisibleErrorKeys(errorEntries.map(([key]) => key));
      if (errorEntries[0]) {
        const input = inputs.get(getInputKey(errorEntries[0][0]));
        // focus() scrolls to an input only when it does not have focus already.
        input?.blur();
        input?.focus();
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

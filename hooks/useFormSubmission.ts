import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import { useExclusiveTask } from './useExclusiveTask';

interface FormSubmission {
  isSubmitting: boolean;
  /**
   * Runs `task`, then leaves the screen with `navigate` unless it resolved to false or null.
   * Calls during a task or after a successful one are ignored.
   */
  submitForm: <Result>(
    task: () => Promise<Result | false | null>,
    navigate?: (result: Result) => void,
  ) => void;
}

/** Also asks for confirmation before any navigation discards edits. */
export function useFormSubmission(hasEdits: boolean): FormSubmission {
  const navigation = useNavigation();
  const { requestConfirmation } = usePlatformServices();
  const submission = useExclusiveTask();
  const discardPrompt = useExclusiveTask();
  const isSubmittedRef = useRef(false);

  usePreventRemove(hasEdits, ({ data }) => {
    if (isSubmittedRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    void discardPrompt.runExclusively(async () => {
      const isConfirmed = await requestConfirmation({
        title: 'Discard your changes?',
        message: 'They haven’t been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
      });
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  function submitForm<Result>(
    task: () => Promise<Result | false | null>,
    navigate?: (result: Result) => void,
  ): void {
    if (isSubmittedRef.current) return;
    void submission.runExclusively(async () => {
      const result = await task();
      if (!result) return;
      isSubmittedRef.current = true;
      if (navigate) navigate(result);
      else navigation.goBack();
    });
  }

  return { isSubmitting: submission.isRunning, submitForm };
}

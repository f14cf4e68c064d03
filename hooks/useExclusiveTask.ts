import { useRef, useState } from 'react';

interface ExclusiveTask {
  isRunning: boolean;
  /** Ignores the call while an earlier task is running, as on a double tap. */
  runExclusively: (task: () => Promise<unknown>) => Promise<void>;
}

export function useExclusiveTask(): ExclusiveTask {
  const [isRunning, setIsRunning] = useState(false);
  // State updates are asynchronous, so the lock itself is a ref.
  const isLockedRef = useRef(false);

  async function runExclusively(task: () => Promise<unknown>): Promise<void> {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setIsRunning(true);
    await task().finally(() => {
      isLockedRef.current = false;
      setIsRunning(false);
    });
  }

  return { isRunning, runExclusively };
}

import { createContext, useContext, useEffect, useRef, useState } from 'react';

/** A press handler. If it returns a promise, the control waits for it and reports its failure. */
export type Action = () => unknown;

export interface ActionFeedback {
  reportError: (error: unknown) => void;
  blockTouches?: () => void;
}

export const ActionFeedbackContext = createContext<ActionFeedback>({ reportError: console.error });

interface GuardedAction {
  runAction: (action: Action) => void;
  isRunning: boolean;
}

/** Runs one action at a time, so that a double tap acts once. */
export function useGuardedAction(): GuardedAction {
  const { reportError, blockTouches } = useContext(ActionFeedbackContext);
  const [status, setStatus] = useState({ isRunning: false });
  const isLockedRef = useRef(false);

  // Unlock after the commit, so that a control which its own action removes never unlocks.
  useEffect(() => {
    isLockedRef.current = status.isRunning;
  }, [status]);

  function runAction(action: Action): void {
    if (isLockedRef.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    isLockedRef.current = true;
    blockTouches?.();
    setStatus({ isRunning: true });
    void result.catch(reportError).finally(() => setStatus({ isRunning: false }));
  }

  return { runAction, isRunning: status.isRunning };
}

import { useState } from 'react';
import { selectActionableFlags } from '../../store/selectors/transactionSelectors';
import { useAppSelector } from '../useAppSelector';

interface ReviewRun {
  /** Undefined after the last step. */
  transactionId: string | undefined;
  stepIndex: number;
  stepCount: number;
  /** The flags of this run that no longer wait on the user. */
  completedCount: number;
  /** The flags that still wait on the user. */
  remainingCount: number;
  advanceStep: () => void;
  restartRun: () => void;
}

/** Steps through the flags that wait on the user. A handled flag stays a step, so that "3 of 25" does not shift. */
export function useReviewRun(initialTransactionId = ''): ReviewRun {
  const waitingIds = new Set(useAppSelector(selectActionableFlags).map(transaction => transaction.id));
  const [run, setRun] = useState({
    transactionIds: [...waitingIds],
    stepIndex: Math.max(0, [...waitingIds].indexOf(initialTransactionId)),
  });
  const { transactionIds, stepIndex } = run;

  function restartRun(): void {
    setRun({ transactionIds: [...waitingIds], stepIndex: 0 });
  }

  /** Passes over the flags that someone else has handled since the start. */
  function advanceStep(): void {
    const nextIndex = transactionIds.findIndex((id, index) => index > stepIndex && waitingIds.has(id));
    setRun({ transactionIds, stepIndex: nextIndex === -1 ? transactionIds.length : nextIndex });
  }

  // Flags that load or arrive during the run join its end. A finished run stays on its closing screen.
  const runIds = [...new Set([...transactionIds, ...waitingIds])];
  const isFinished = stepIndex > 0 && stepIndex === transactionIds.length;
  if (!isFinished && runIds.length > transactionIds.length) {
    setRun({ transactionIds: runIds, stepIndex });
  }

  return {
    transactionId: transactionIds[stepIndex],
    stepIndex,
    stepCount: transactionIds.length,
    completedCount: transactionIds.filter(id => !waitingIds.has(id)).length,
    remainingCount: waitingIds.size,
    advanceStep,
    restartRun,
  };
}

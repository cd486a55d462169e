import type { ErrorCode } from '@footing/domain/contracts';
import { selectUnsentItems } from '../../../src/store/selectors/outboxSelectors';
import type { OutboxItem } from '../../../src/sync/outbox/OutboxItem';
import type { Action } from '../ActionLog';
import type { Counter } from '../Counter';
import type { Scenario } from '../Scenario';
import type { CompanySnapshot } from './CompanySnapshot';
import { countEffects } from './countEffects';

export const OUTCOMES = ['applied', 'failed', 'discarded', 'refusedReadMarker'] as const;

export type Outcome = (typeof OUTCOMES)[number];

/** After these refusals the server does not tell whether an earlier attempt was applied. Retry finds out. */
const ACCESS_ERROR_CODES: ErrorCode[] = ['not-a-member', 'session-expired', 'permission-denied'];

/** The refusals that a conflict between the users can cause. Any other failure is a fault of the app. */
const CONFLICT_ERROR_CODES: ErrorCode[] = [
  'record-not-found',
  'todo-status-stale',
  'todo-transition-not-allowed',
  'todo-has-client-activity',
  'flag-stale',
  'flag-transition-not-allowed',
  'document-processed',
  'document-on-completed-todo',
];

function getExpectation(
  { item, wasDiscarded, wasRefused }: Action,
  visibleItem: OutboxItem | undefined,
): { outcome: Outcome; allowedEffectCounts: number[] } {
  if (visibleItem) {
    const isAccessError = visibleItem.error !== null && ACCESS_ERROR_CODES.includes(visibleItem.error.code);
    return { outcome: 'failed', allowedEffectCounts: isAccessError ? [0, 1] : [0] };
  }
  // The user can discard an item whose response was lost.
  if (wasDiscarded) {
    return { outcome: 'discarded', allowedEffectCounts: [0, 1] };
  }
  if (wasRefused && ['markCommentsRead', 'markMessagesRead'].includes(item.mutation.type)) {
    return { outcome: 'refusedReadMarker', allowedEffectCounts: [0, 1] };
  }
  return { outcome: 'applied', allowedEffectCounts: [1] };
}

/** Every accepted action is applied exactly once, is listed as failed for a valid reason, or was discarded. */
export function checkActions(
  server: CompanySnapshot,
  { actionLog, devices }: Scenario,
  outcomes: Counter<Outcome>,
): string[] {
  const allActions = actionLog.listActions().filter(({ item }) => item.companyId === server.companyId);
  const visibleItems = devices.flatMap(device => selectUnsentItems(device.state));
  const violations: string[] = [];
  // An upload is judged by its `uploadDocument` item, whose effect includes that of `createDocument`.
  for (const action of allActions.filter(({ item }) => item.mutation.type !== 'createDocument')) {
    const visibleItem = visibleItems.find(({ id }) => id === action.item.id);
    const errorCode = visibleItem?.error?.code;
    const { outcome, allowedEffectCounts } = getExpectation(action, visibleItem);
    const effectCount = countEffects({ action, allActions, server });
    outcomes.countEvent(outcome);

    const isCountAllowed = effectCount === null || allowedEffectCounts.includes(effectCount);
    const isErrorAllowed = !errorCode || [...ACCESS_ERROR_CODES, ...CONFLICT_ERROR_CODES].includes(errorCode);
    if (!isCountAllowed || !isErrorAllowed) {
      const { payload } = action.item.mutation;
      const storedDocument = 'documentId' in payload && server.findRecord('documents', payload.documentId);
      violations.push(
        `outcome=${outcome} errorCode=${errorCode} has effectCount=${effectCount}: ${JSON.stringify({ ...action, storedDocument })}`,
      );
    }
  }
  return violations;
}

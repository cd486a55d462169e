import type { CompanySummary } from '../companies/types';
import type { CalendarDate } from '../records/types';

export const READY_COUNT_NAMES = ['submitted', 'answered', 'documents', 'messages', 'comments'] as const;
export const WAITING_COUNT_NAMES = ['overdue', 'open', 'flagged'] as const;

export type QueueCountName = (typeof READY_COUNT_NAMES | typeof WAITING_COUNT_NAMES)[number];

export interface QueueCount {
  name: QueueCountName;
  count: number;
}

/** The counts that each tile of the totals card adds up and filters by. */
export const QUEUE_FILTERS = {
  submitted: ['submitted'],
  answered: ['answered'],
  documents: ['documents'],
  unread: ['messages', 'comments'],
} as const;

export type QueueFilter = keyof typeof QUEUE_FILTERS;

export type QueueSectionName = 'ready' | 'waiting' | 'caughtUp' | 'inactive';

export interface QueueSection {
  name: QueueSectionName;
  summaries: CompanySummary[];
}

function countOverdueTodos(summary: CompanySummary, today: CalendarDate): number {
  return summary.openDueDates.filter(dueDate => dueDate < today).length;
}

const COUNT_GETTERS: Record<QueueCountName, (summary: CompanySummary, today: CalendarDate) => number> = {
  submitted: summary => summary.submittedTodoCount,
  answered: summary => summary.answeredCount,
  documents: summary => summary.unprocessedDocumentCount,
  messages: summary => summary.unreadMessageCount,
  comments: summary => summary.unreadCommentCount,
  overdue: countOverdueTodos,
  // When every open to-do is overdue, both counts would describe the same list.
  open: (summary, today) =>
    summary.clientTodoCount > countOverdueTodos(summary, today) ? summary.clientTodoCount : 0,
  flagged: summary => summary.flaggedCount,
};

/** An inactive company counts nothing, since nobody can act there. */
function getQueueCount(summary: CompanySummary, name: QueueCountName, today: CalendarDate): number {
  return summary.companyStatus === 'active' ? COUNT_GETTERS[name](summary, today) : 0;
}

/** Returns those of `names` that are above zero. */
export function listQueueCounts(
  summary: CompanySummary,
  names: readonly QueueCountName[],
  today: CalendarDate,
): QueueCount[] {
  return names
    .map(name => ({ name, count: getQueueCount(summary, name, today) }))
    .filter(({ count }) => count > 0);
}

export function sumQueueCounts(
  summaries: CompanySummary[],
  names: readonly QueueCountName[],
  today: CalendarDate,
): number {
  let total = 0;
  for (const summary of summaries) {
    for (const name of names) {
      total += getQueueCount(summary, name, today);
    }
  }
  return total;
}

/** Returns the summaries that have any of `names`, the largest total first. */
function rankSummaries(
  summaries: CompanySummary[],
  names: readonly QueueCountName[],
  today: CalendarDate,
): CompanySummary[] {
  return summaries
    .map(summary => ({ summary, total: sumQueueCounts([summary], names, today) }))
    .filter(({ total }) => total > 0)
    .sort((left, right) => right.total - left.total)
    .map(({ summary }) => summary);
}

function excludeSummaries(summaries: CompanySummary[], excluded: CompanySummary[]): CompanySummary[] {
  const excludedSummaries = new Set(excluded);
  return summaries.filter(summary => !excludedSummaries.has(summary));
}

/** Lists each company once, in the first section that fits. A `filter` leaves only its matches. */
export function buildQueueSections(
  summaries: CompanySummary[],
  filter: QueueFilter | null,
  today: CalendarDate,
): QueueSection[] {
  if (filter) {
    return [{ name: 'ready', summaries: rankSummaries(summaries, QUEUE_FILTERS[filter], today) }];
  }
  const ready = rankSummaries(summaries, READY_COUNT_NAMES, today);
  const notReady = excludeSummaries(summaries, ready);
  const overdue = rankSummaries(notReady, ['overdue'], today);
  const onTime = rankSummaries(excludeSummaries(notReady, overdue), WAITING_COUNT_NAMES, today);
  const remaining = excludeSummaries(notReady, [...overdue, ...onTime]);
  return [
    { name: 'ready', summaries: ready },
    { name: 'waiting', summaries: [...overdue, ...onTime] },
    { name: 'caughtUp', summaries: remaining.filter(summary => summary.companyStatus === 'active') },
    { name: 'inactive', summaries: remaining.filter(summary => summary.companyStatus === 'inactive') },
  ];
}

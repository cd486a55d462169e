import { getMemberName } from '@footing/domain/companies/membership';
import type { CompanySummary } from '@footing/domain/companies/types';
import { MINUTE_MS } from '@footing/domain/dates';
import {
  ACTIVITY_COLLECTIONS,
  listUnseenActivities,
  type Activity,
} from '@footing/domain/notifications/activities';
import { isNotifiedOfTodo } from '@footing/domain/notifications/isNotifiedOfTodo';
import type { CollectionName, RecordsByCollection } from '@footing/domain/records/collections';
import type { EpochMs } from '@footing/domain/records/types';
import type { Clock } from '../../platform/device';
import type { RootState } from '../../store/createAppStore';
import {
  selectActiveCompanyId,
  selectActiveSummary,
  selectSummaries,
  selectUserId,
} from '../../store/selectors/accountSelectors';
import { selectUnsentItems } from '../../store/selectors/outboxSelectors';
import { selectMember, selectRecord, selectRecords } from '../../store/selectors/recordSelectors';
import type { ActivityNotice } from './ActivityNotice';
import { listSummaryNotices } from './listSummaryNotices';

/** How long after the user's last work in a company its summary can still change because of that work. */
const MAX_SUMMARY_DELAY_MS = MINUTE_MS;

/**
 * Finds what others have done since it was created. It goes by the server's time of each activity, so older
 * records yield nothing, whether a restore, a first sync or a backfill delivers them.
 */
export class ActivityTracker {
  /** By the phone's clock, whose offset from the server's may not be known yet. */
  private readonly startTime: EpochMs;
  private companyActivationTime: EpochMs;
  private readonly summaryNotices: ActivityNotice[] = [];
  private readonly reportedSourceIds = new Set<string>();
  private readonly lastWorkTimesByCompanyId = new Map<string | null, EpochMs>();

  constructor(
    private state: RootState,
    private readonly clock: Clock,
  ) {
    this.startTime = clock.getTime();
    this.companyActivationTime = this.startTime;
  }

  /** Call it with every state. It reads no record, and returns whether `takeNotices` may have new results. */
  observeState(state: RootState): boolean {
    const oldState = this.state;
    this.state = state;
    const now = this.clock.getTime();
    if (selectActiveCompanyId(state) !== selectActiveCompanyId(oldState)) {
      this.companyActivationTime = now;
      this.lastWorkTimesByCompanyId.set(selectActiveCompanyId(oldState), now);
    }
    selectUnsentItems(oldState).forEach(({ companyId }) => this.lastWorkTimesByCompanyId.set(companyId, now));
    if (selectSummaries(state) !== selectSummaries(oldState)) {
      this.summaryNotices.push(...this.compareSummaries(selectSummaries(oldState)));
    }
    return (
      this.summaryNotices.length > 0 ||
      ACTIVITY_COLLECTIONS.some(name => state.replica.recordSets[name] !== oldState.replica.recordSets[name])
    );
  }

  /** Returns each notice once. */
  takeNotices(): ActivityNotice[] {
    return [
      ...this.summaryNotices.splice(0),
      ...this.takeActivities().flatMap(activity => this.buildNotices(activity)),
    ];
  }

  private compareSummaries(oldSummaries: CompanySummary[]): ActivityNotice[] {
    const oldSummariesById = new Map(oldSummaries.map(summary => [summary.id, summary]));
    const startTime = this.startTime + this.state.account.serverTimeOffsetMs;
    return selectSummaries(this.state)
      .filter(
        ({ companyId, updatedAt }) =>
          updatedAt > startTime && companyId !== selectActiveCompanyId(this.state),
      )
      .flatMap(summary => listSummaryNotices(oldSummariesById.get(summary.id) ?? summary, summary))
      .filter(notice => !this.canBeOwnWork(notice));
  }

  /** A summary names no actor, and staff can raise these two counts themselves. */
  private canBeOwnWork({ kind, target }: ActivityNotice): boolean {
    const lastWorkTime = this.lastWorkTimesByCompanyId.get(target.companyId) ?? 0;
    return (
      (kind === 'upload' || kind === 'statusChange') &&
      this.clock.getTime() - lastWorkTime < MAX_SUMMARY_DELAY_MS
    );
  }

  private takeActivities(): Activity[] {
    const { state, reportedSourceIds } = this;
    const startTime = this.companyActivationTime + state.account.serverTimeOffsetMs;

    function selectChanges<Name extends CollectionName>(collection: Name): RecordsByCollection[Name][] {
      return selectRecords(state, collection).filter(({ updatedAt }) => updatedAt > startTime);
    }

    const records = {
      todos: selectChanges('todos'),
      comments: selectChanges('comments'),
      messages: selectChanges('messages'),
      documents: selectChanges('documents'),
    };
    // An attachment is announced by its comment or message.
    const attachmentIds = new Set(
      [...records.comments, ...records.messages].flatMap(record => record.attachmentIds),
    );
    const activities = listUnseenActivities(records, selectUserId(state), startTime).filter(
      ({ sourceId }) => !attachmentIds.has(sourceId) && !reportedSourceIds.has(sourceId),
    );
    activities.forEach(({ sourceId }) => reportedSourceIds.add(sourceId));
    return activities;
  }

  private buildNotices({ kind, actorUserId, target, status }: Activity): ActivityNotice[] {
    const summary = selectActiveSummary(this.state);
    const todo = selectRecord(this.state, 'todos', target.recordId);
    if (!summary || (todo && !isNotifiedOfTodo(summary, todo)) || (target.screen === 'todo' && !todo)) {
      return [];
    }
    const actor = selectMember(this.state, actorUserId);
    const document = selectRecord(this.state, 'documents', target.recordId);
    const details = {
      actorName: actor ? getMemberName(actor) : '',
      todoTitle: todo?.title ?? '',
      status,
      recordIds: [target.recordId, document?.todoId, document?.transactionId].flatMap(id => id ?? []),
    };
    return [{ kind, count: 1, target, details }];
  }
}

import type { TodoTemplate, TodoTemplateTombstone } from '@footing/domain/staff/types';
import type { Unsubscribe } from '../../platform/device';
import { accountUpdated } from '../../store/accountSlice';
import { sortByText } from '../../utils/sortByText';
import { RetryTimer } from '../RetryTimer';
import type { SessionContext } from '../SessionContext';

/** Keeps the firm's to-do templates current, and requests the starter set for a firm that never had any. */
export class TemplateSync {
  private readonly retryTimer = new RetryTimer();
  private unsubscribe: Unsubscribe | null = null;

  constructor(
    private readonly context: SessionContext,
    private readonly onTemplates: (templates: TodoTemplate[]) => void,
  ) {}

  /** Does nothing while it is already running. */
  startSync(): void {
    if (this.unsubscribe === null) {
      this.subscribeToServer();
    }
  }

  reopenFailedListener(): void {
    this.retryTimer.retryNow();
  }

  stopSync(): void {
    this.unsubscribe?.();
    this.unsubscribe = null;
    this.retryTimer.resetBackoff();
  }

  private subscribeToServer(): void {
    this.unsubscribe?.();
    this.unsubscribe = this.context.backend.account.subscribeToTemplates({
      onNext: records => this.applyRecords(records),
      onError: () => this.handleFailure(),
    });
  }

  private applyRecords(records: (TodoTemplate | TodoTemplateTombstone)[]): void {
    if (records.length === 0) {
      this.context.backend.callFunction('createStarterTemplates', {}).catch(() => this.handleFailure());
      return;
    }
    this.retryTimer.resetBackoff();
    const templates = records.flatMap(record => ('deletedAt' in record ? [] : record));
    this.onTemplates(sortByText(templates, template => template.name));
  }

  private handleFailure(): void {
    // The request for the starter set can fail after the session has stopped.
    if (this.unsubscribe !== null) {
      this.context.dispatch(accountUpdated({ hasTemplatesError: true }));
      this.retryTimer.scheduleRetry(() => this.subscribeToServer());
    }
  }
}

import type { CompanySummary } from '@footing/domain/companies/types';
import { isCurrentStaff } from '@footing/domain/users/isCurrentStaff';
import type { User } from '@footing/domain/users/types';
import type { Unsubscribe } from '../../platform/device';
import { accountUpdated, type AccountState } from '../../store/accountSlice';
import { selectActiveSummary, selectSummaries } from '../../store/selectors/accountSelectors';
import { warningRaised } from '../../store/warningsSlice';
import type { ReplicaManager } from '../replica/ReplicaManager';
import { RetryTimer } from '../RetryTimer';
import type { SessionContext } from '../SessionContext';
import { AccountStorage } from './AccountStorage';
import { chooseCompanyId, mergeSummaries } from './summaryList';
import { TemplateSync } from './TemplateSync';

/** Keeps the user's profile and companies current, and decides which company is active. */
export class AccountSync {
  private readonly storage: AccountStorage;
  private readonly templates: TemplateSync;
  private readonly retryTimer = new RetryTimer();
  private subscriptions: Unsubscribe[] = [];
  private hasCheckedReplicas = false;

  constructor(
    private readonly context: SessionContext,
    private readonly replicas: ReplicaManager,
  ) {
    this.storage = new AccountStorage(context.storage, context.userId);
    this.templates = new TemplateSync(context, todoTemplates => this.updateAccount({ todoTemplates }));
  }

  async restoreAccount(storedKeys: string[]): Promise<void> {
    const account = await this.storage.restoreAccount(storedKeys);
    this.context.dispatch(accountUpdated(account));
    await this.replicas.activateCompany(
      chooseCompanyId(account.summaries ?? [], account.selectedCompanyId ?? null),
    );
  }

  updateAccount(fields: Partial<AccountState>): void {
    this.context.dispatch(accountUpdated(fields));
    this.storage.saveAccount(fields);
  }

  selectCompany(companyId: string, onSelected?: () => void): Promise<void> {
    this.updateAccount({ selectedCompanyId: companyId });
    return this.replicas.activateCompany(companyId, onSelected);
  }

  subscribeToServer(): void {
    const { backend, userId, expireSession } = this.context;
    const onError = (): void => this.handleFailure();
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.subscriptions = [
      backend.account.subscribeToUser(userId, {
        onNext: user => (user ? this.applyUser(user) : expireSession()),
        onError,
      }),
      backend.account.subscribeToSummaries(userId, {
        onNext: summaries => this.applySummaries(summaries),
        onError,
      }),
    ];
  }

  reopenFailedListeners(): void {
    this.retryTimer.retryNow();
    this.templates.reopenFailedListener();
  }

  stopSync(): Promise<void> {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.templates.stopSync();
    this.retryTimer.resetBackoff();
    return this.storage.waitUntilSaved();
  }

  private handleFailure(): void {
    this.context.dispatch(accountUpdated({ hasLoadError: true }));
    this.retryTimer.scheduleRetry(() => this.subscribeToServer());
  }

  private applyUser(user: User): void {
    if (isCurrentStaff(user)) {
      this.updateAccount({ user });
      this.templates.startSync();
    } else {
      this.updateAccount({ user, todoTemplates: null });
      this.templates.stopSync();
    }
  }

  private applySummaries(incomingSummaries: CompanySummary[]): void {
    const state = this.context.getState();
    const storedSummaries = selectSummaries(state);
    const activeSummary = selectActiveSummary(state);
    const summaries = mergeSummaries(storedSummaries, incomingSummaries);
    const selectedCompanyId = chooseCompanyId(summaries, state.account.selectedCompanyId);
    this.updateAccount({ summaries, selectedCompanyId });
    void this.replicas.activateCompany(selectedCompanyId);

    // A summary is deleted together with its membership.
    const companyIds = new Set(summaries.map(summary => summary.companyId));
    if (!this.hasCheckedReplicas || storedSummaries.some(summary => !companyIds.has(summary.companyId))) {
      this.hasCheckedReplicas = true;
      void this.replicas.removeOtherReplicas(companyIds);
    }
    if (activeSummary && !companyIds.has(activeSummary.companyId)) {
      this.context.dispatch(
        warningRaised({ code: 'membership-ended', params: { companyName: activeSummary.companyName } }),
      );
    }
  }
}

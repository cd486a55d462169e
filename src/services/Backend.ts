import type { Classification, ClassificationCollection } from '@footing/domain/admin/types';
import type { Company, CompanySummary, Membership } from '@footing/domain/companies/types';
import type { CallableName, CallableRequest, CallableResponse } from '@footing/domain/contracts';
import type { DomainError } from '@footing/domain/errors';
import type { MutationRequest, MutationResponse } from '@footing/domain/mutations';
import type { CollectionName } from '@footing/domain/records/collections';
import type { CompanyRecord, EpochMs } from '@footing/domain/records/types';
import type { TodoTemplate, TodoTemplateTombstone } from '@footing/domain/staff/types';
import type { ProfileChanges, User } from '@footing/domain/users/types';
import type { Unsubscribe } from '../platform/device';
import type { CallOptions } from './callFunction';

export interface Observer<Value> {
  onNext: (value: Value) => void;
  /** The subscription has ended. */
  onError: (error: DomainError) => void;
}

export interface AuthService {
  /** Reports the restored user id, then every change. */
  subscribeToUserId(listener: (userId: string | null) => void): Unsubscribe;
  /** Resolves the user id. */
  signIn(customToken: string): Promise<string>;
  signOut(): Promise<void>;
}

/** Subscriptions report only what the server has confirmed. */
export interface AccountService {
  subscribeToUser(userId: string, observer: Observer<User | null>): Unsubscribe;
  subscribeToSummaries(userId: string, observer: Observer<CompanySummary[]>): Unsubscribe;
  subscribeToTemplates(observer: Observer<(TodoTemplate | TodoTemplateTombstone)[]>): Unsubscribe;
  subscribeToRecord(key: RecordKey, observer: Observer<CompanyRecord | null>): Unsubscribe;
  updateProfile(userId: string, changes: ProfileChanges): Promise<void>;
}

/** The reads of the Admin screens, which are not saved on the phone. They report only what the server has confirmed. */
export interface AdminService {
  subscribeToCompanies(observer: Observer<Company[]>): Unsubscribe;
  subscribeToCompany(companyId: string, observer: Observer<Company | null>): Unsubscribe;
  /** Leaves out removed members. */
  subscribeToMembers(companyId: string, observer: Observer<Membership[]>): Unsubscribe;
  subscribeToClassifications(
    companyId: string,
    collection: ClassificationCollection,
    observer: Observer<Classification[]>,
  ): Unsubscribe;
  /** The accountants and admins. */
  subscribeToStaff(observer: Observer<User[]>): Unsubscribe;
  /** The current memberships of all staff. */
  subscribeToStaffMemberships(observer: Observer<Membership[]>): Unsubscribe;
}

export interface CollectionScope {
  companyId: string;
  collection: CollectionName;
}

/** The last record of a backfill page. */
export interface BackfillPosition {
  seconds: number;
  nanoseconds: number;
  id: string;
}

export interface BackfillPage {
  records: CompanyRecord[];
  /** Null on the last page. */
  nextPosition: BackfillPosition | null;
}

export interface ChangeBatch {
  records: CompanyRecord[];
  /** True when the listener is up to date with the server. */
  isFromServer: boolean;
}

export interface ReplicaService {
  subscribeToChanges(scope: CollectionScope, cursor: EpochMs, observer: Observer<ChangeBatch>): Unsubscribe;
  /** Pages through the records last updated at or before `cursor`, newest first. */
  fetchBackfillPage(
    scope: CollectionScope,
    cursor: EpochMs,
    position: BackfillPosition | null,
  ): Promise<BackfillPage>;
  /** Returns the flagged and the answered transactions. */
  fetchOpenFlags(companyId: string): Promise<CompanyRecord[]>;
}

export interface RecordKey {
  collection: CollectionName;
  id: string;
}

/** A write to a document that `userId` owns. The service adds `companyId` and the server timestamps. */
export interface OwnerWrite extends RecordKey {
  userId: string;
  companyId: string;
  fields: object;
  /** The records that the rules look up. A denial is explained by whichever of them is missing. */
  references?: RecordKey[];
}

/** A write stays unsettled for as long as the server is unreachable: the SDK retries it by itself. */
export interface OwnerWriteService {
  /** Resolves also when the record is already stored. */
  createRecord(write: OwnerWrite): Promise<void>;
  /** Resolves the stored version, also when the write is denied and that version already has the fields. */
  updateRecord(write: OwnerWrite): Promise<CompanyRecord>;
}

/** All server access of the app, except file bytes. Every method fails with a DomainError. */
export interface Backend {
  auth: AuthService;
  account: AccountService;
  admin: AdminService;
  replica: ReplicaService;
  ownerWrites: OwnerWriteService;
  callFunction<Name extends CallableName>(
    name: Name,
    request: CallableRequest<Name>,
    options?: CallOptions,
  ): Promise<CallableResponse<Name>>;
  callMutation(name: string, request: MutationRequest<object>): Promise<MutationResponse>;
  /** Opens or closes Firestore's streams. Calls take effect in order, before any later read or write. */
  setNetworkEnabled(isEnabled: boolean): void;
  /** Discards the SDK's cache and unsent writes. Reads and writes fail until `resetFirestore`. */
  terminateFirestore(): void;
  /** Makes the next read or write use a new Firestore instance. */
  resetFirestore(): void;
}

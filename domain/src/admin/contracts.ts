import type { CompanyStatus } from '../companies/types';
import type { EpochMs } from '../records/types';
import type {
  CategoryFields,
  ClassificationCollection,
  CompanyFields,
  DimensionFields,
  InvitationFields,
  NewCompanyFields,
} from './types';

/** `mailFailed` still created the membership, so the person can sign in. */
export type InvitationOutcome = 'sent' | 'mailFailed' | 'alreadyInvited' | 'alreadyMember';

interface CompanyCallable<Fields, Response = null> {
  request: { companyId: string } & Fields;
  response: Response;
}

/** Each is safe to repeat. The phone chooses the id of a new record, so a repeated creation finds it. */
export interface AdminCallables {
  createCompany: CompanyCallable<NewCompanyFields>;
  updateCompany: CompanyCallable<CompanyFields>;
  setCompanyStatus: CompanyCallable<{ status: CompanyStatus }>;
  inviteMember: CompanyCallable<InvitationFields, { outcome: InvitationOutcome }>;
  /** `invitationSentAt` is the value that the caller saw. Nothing is sent if a mail has gone out since. */
  resendInvitation: CompanyCallable<{ userId: string; invitationSentAt: EpochMs | null }>;
  removeMember: CompanyCallable<{ userId: string }>;
  saveCategory: CompanyCallable<{ id: string } & CategoryFields>;
  saveDimension: CompanyCallable<{ id: string } & DimensionFields>;
  setClassificationArchived: CompanyCallable<{
    collection: ClassificationCollection;
    id: string;
    archived: boolean;
  }>;
  offboardAccountant: {
    request: { userId: string; successorUserId: string };
    response: { hasMailFailed: boolean };
  };
  setAdminRole: { request: { userId: string; isAdmin: boolean }; response: null };
}

export type AdminErrorCode =
  | 'user-is-client'
  | 'user-is-staff'
  | 'company-name-taken'
  | 'classification-name-taken'
  | 'category-code-taken';

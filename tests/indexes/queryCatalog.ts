import { ACTIVITY_COLLECTIONS } from '@footing/domain/notifications/activities';
import { COLLECTION_NAMES } from '@footing/domain/records/collections';

/**
 * Every query of each source file that sorts, filters by a range, or filters on a field that is exempt from
 * single-field indexes. `clauseCount` is the file's number of `where` and `orderBy` calls.
 */
export const QUERY_CATALOG = {
  'functions/src/documents/clearAbandonedUploads.ts': {
    clauseCount: 1,
    queries: [['uploadSessions', 'updatedAt <']],
  },
  'functions/src/ledger/export/archiveKeys.ts': {
    clauseCount: 1,
    queries: [['documentArchives', 'expiresAt <=']],
  },
  'functions/src/ledger/export/readExportPage.ts': {
    clauseCount: 7,
    queries: [
      ['transactions', 'companyId ==', 'updatedAt >', 'updatedAt desc', 'documentId() desc'],
      ['transactions', 'companyId ==', 'date asc', 'documentId() asc'],
      ['transactions', 'companyId ==', 'date >=', 'date <=', 'date asc', 'documentId() asc'],
    ],
  },
  'functions/src/ledger/import/importRecords.ts': {
    clauseCount: 2,
    queries: [['ledgerImports', 'companyId ==', 'createdAt desc']],
  },
  'functions/src/ledger/import/readStoredRows.ts': {
    clauseCount: 2,
    queries: [['transactions', 'companyId ==', 'date >=', 'date <=']],
  },
  'functions/src/staff/createRecurringTodos.ts': {
    clauseCount: 1,
    queries: [['todoRecurrences', 'nextCreationDate <=']],
  },
  'functions/src/notifications/digests/digestQueue.ts': {
    clauseCount: 4,
    queries: [
      ['digestStates', 'queuedAt <='],
      ['memberships', 'removedAt ==', 'companyId in'],
      ['summaryRecounts', 'readAt >'],
    ],
  },
  'functions/src/notifications/digests/readDigestSection.ts': {
    clauseCount: 2,
    queries: ACTIVITY_COLLECTIONS.map(name => [name, 'companyId ==', 'updatedAt >', 'updatedAt desc']),
  },
  'functions/src/summaries/recountCompany.ts': {
    clauseCount: 8,
    queries: [
      ['comments', 'companyId ==', 'kind ==', 'createdAt >=', 'createdAt desc'],
      ['comments', 'companyId ==', 'kind ==', 'readBy array-contains', 'createdAt >=', 'createdAt desc'],
      ['documents', 'companyId ==', 'status =='],
      ['messages', 'companyId ==', 'createdAt desc'],
      ['messages', 'companyId ==', 'createdAt >=', 'createdAt desc'],
      ['messages', 'companyId ==', 'readBy array-contains', 'createdAt >=', 'createdAt desc'],
      ['todos', 'companyId ==', 'status in'],
    ],
  },
  'src/services/replicaService.ts': {
    clauseCount: 6,
    queries: [
      ...COLLECTION_NAMES.flatMap(name => [
        [name, 'companyId ==', 'updatedAt desc'],
        [name, 'companyId ==', 'updatedAt <=', 'updatedAt desc', 'documentId() desc'],
      ]),
      ['transactions', 'companyId ==', 'flagState in'],
    ],
  },
};

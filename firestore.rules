rules_version = '2';

// Only a document's owner writes it directly. Every other change goes through a callable.
// A request that no `allow` admits is denied. The numeric limits repeat domain/src/limits.ts.
service cloud.firestore {
  match /databases/{database}/documents {

    // Access

    function readDocument(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    function isSignedIn() {
      return request.auth != null;
    }

    function isCaller(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function isAdmin() {
      return isSignedIn() && readDocument('users', request.auth.uid).role == 'admin';
    }

    // A departed accountant keeps the role and can stay signed in.
    function isCurrentStaff(user) {
      return user.role == 'admin' || (user.role == 'accountant' && user.hasMembership);
    }

    // The membership is read on every request, because an ID token outlives a removal by up to an hour.
    function hasMembershipRole(companyId, userId, roles) {
      let membership = readDocument('memberships', companyId + '_' + userId);
      return membership.removedAt == null && membership.role in roles;
    }

    function isMember(companyId) {
      return isSignedIn() && hasMembershipRole(companyId, request.auth.uid, ['client', 'accountant']);
    }

    function isMemberOfActiveCompany(companyId) {
      return isMember(companyId) && readDocument('companies', companyId).status == 'active';
    }

    // A replayed creation is denied like any refusal, so the outbox then asks whether the record is stored.
    function isMissingDocument() {
      return isSignedIn() && resource == null;
    }

    // Field values

    function hasExactFields(data, fieldNames) {
      return data.keys().hasAll(fieldNames) && data.keys().hasOnly(fieldNames);
    }

    function getChangedFields() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isIntegerInRange(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isLeapYear(year) {
      return year % 4 == 0 && (year % 100 != 0 || year % 400 == 0);
    }

    function isCalendarDate(value) {
      return value is string
        && value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])')
        && !value.matches('.*-(02-30|(02|04|06|09|11)-31)')
        && (!value.matches('.*-02-29') || isLeapYear(int(value[0:4])));
    }

    function getUuidPattern() {
      return '[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}';
    }

    // Rules have no loops, so the ids are matched as one string. Ten look-ups would exceed the
    // request's limit, so readers resolve the ids within the company.
    function isAttachmentIdList(ids) {
      return ids is list
        && ids.size() <= 10
        && ids.concat(['']).join(',').matches('(' + getUuidPattern() + ',){' + string(ids.size()) + '}');
    }

    function isRecordOfCompany(collection, id, companyId) {
      let record = readDocument(collection, id);
      return record.companyId == companyId && !('deletedAt' in record);
    }

    function isNewCompanyRecord(id, record) {
      return id.matches(getUuidPattern())
        && record.createdAt == request.time
        && record.updatedAt == request.time
        && isMemberOfActiveCompany(record.companyId);
    }

    // The fields that a comment and a message share.
    function isAuthoredByCaller(record, maxBodyLength) {
      return isCaller(record.authorUserId)
        && record.readBy == [record.authorUserId]
        && isAttachmentIdList(record.attachmentIds)
        && isText(record.body, record.attachmentIds.size() == 0 ? 1 : 0, maxBodyLength);
    }

    // Collections that owners write

    match /users/{userId} {
      function isNotificationSettings(settings) {
        return hasExactFields(settings, ['todos', 'transactionQuestions', 'unreadMessages', 'dueDateReminders'])
          && settings.values().hasOnly([true, false]);
      }

      function isProfileUpdate(user) {
        return getChangedFields().hasOnly(['displayName', 'notificationSettings'])
          && isText(user.displayName, 0, 80)
          && isNotificationSettings(user.notificationSettings);
      }

      allow read: if isCaller(userId) || isAdmin();
      allow update: if isCaller(userId) && isProfileUpdate(request.resource.data);
    }

    match /todos/{todoId} {
      function isNewTodo(todo) {
        return hasExactFields(todo, [
            'companyId', 'title', 'description', 'nextStep', 'dueDate', 'assigneeUserId', 'status',
            'statusVersion', 'recurrenceId', 'createdBy', 'createdAt', 'completedAt', 'updatedAt'
          ])
          && isCaller(todo.createdBy)
          && hasMembershipRole(todo.companyId, todo.createdBy, ['accountant'])
          && isText(todo.title, 1, 120)
          && isText(todo.description, 0, 2000)
          && isText(todo.nextStep, 0, 300)
          && (todo.dueDate == null || isCalendarDate(todo.dueDate))
          && (todo.assigneeUserId == null || hasMembershipRole(todo.companyId, todo.assigneeUserId, ['client']))
          && todo.status == 'requested'
          && todo.statusVersion == 0
          && todo.recurrenceId == null
          && todo.completedAt == null;
      }

      allow read: if isMember(resource.data.companyId);
      allow create: if isNewCompanyRecord(todoId, request.resource.data) && isNewTodo(request.resource.data);
    }

    match /comments/{commentId} {
      function isNewComment(comment) {
        return hasExactFields(comment, [
            'companyId', 'kind', 'todoId', 'transactionId', 'authorUserId', 'body', 'event',
            'attachmentIds', 'readBy', 'createdAt', 'updatedAt'
          ])
          && isAuthoredByCaller(comment, 2000)
          && comment.kind == 'user'
          && comment.event == null
          && comment.transactionId == null
          && isRecordOfCompany('todos', comment.todoId, comment.companyId);
      }

      allow read: if isMember(resource.data.companyId);
      allow create: if isNewCompanyRecord(commentId, request.resource.data)
        && isNewComment(request.resource.data);
    }

    match /messages/{messageId} {
      function isNewMessage(message) {
        return hasExactFields(message, [
            'companyId', 'authorUserId', 'body', 'attachmentIds', 'readBy', 'createdAt', 'updatedAt'
          ])
          && isAuthoredByCaller(message, 4000);
      }

      allow read: if isMember(resource.data.companyId);
      allow create: if isNewCompanyRecord(messageId, request.resource.data)
        && isNewMessage(request.resource.data);
    }

    match /documents/{documentId} {
      function getDetailFields() {
        return ['kind', 'vendor', 'amountCents', 'billDate', 'dueDate', 'taxYear', 'note'];
      }

      // amountCents stays within JavaScript's safe integers.
      function hasValidDetails(document) {
        return document.kind in ['bill', 'receipt', 'tax_document', 'other']
          && (document.vendor == null || isText(document.vendor, 0, 120))
          && (document.amountCents == null
            || isIntegerInRange(document.amountCents, -9007199254740991, 9007199254740991))
          && (document.billDate == null || isCalendarDate(document.billDate))
          && (document.dueDate == null || isCalendarDate(document.dueDate))
          && (document.taxYear == null || isIntegerInRange(document.taxYear, 1900, 2100))
          && (document.note == null || isText(document.note, 0, 1000));
      }

      function isAwaitingUpload(document) {
        return document.status in ['pending', 'uploading', 'failed'];
      }

      // Only the linkDocument callable sets links, because it also maintains the transaction's receiptIds.
      function isNewDocument(document) {
        return hasExactFields(document, getDetailFields().concat([
            'companyId', 'uploaderId', 'fileKey', 'fileName', 'mimeType', 'sizeBytes', 'sha256',
            'status', 'hasThumbnail', 'transactionId', 'todoId', 'uploadedAt', 'createdAt', 'updatedAt'
          ]))
          && isCaller(document.uploaderId)
          && document.fileKey == 'companies/' + document.companyId + '/documents/' + documentId
          && isText(document.fileName, 1, 255)
          && document.mimeType in [
            'application/pdf', 'image/jpeg', 'image/png', 'image/heic', 'text/csv',
            'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'
          ]
          && isIntegerInRange(document.sizeBytes, 1, 25 * 1024 * 1024)
          && document.sha256.matches('[0-9a-f]{64}')
          && isAwaitingUpload(document)
          && document.hasThumbnail == false
          && document.uploadedAt == null
          && document.todoId == null
          && document.transactionId == null
          && hasValidDetails(document);
      }

      function isUploaderUpdate(storedDocument, document) {
        return isCaller(storedDocument.uploaderId)
          && isMemberOfActiveCompany(storedDocument.companyId)
          && storedDocument.status != 'processed'
          && getChangedFields().hasOnly(getDetailFields().concat(['status', 'updatedAt', 'revision']))
          && document.updatedAt == request.time
          && isIntegerInRange(document.get('revision', 0) - storedDocument.get('revision', 0), 0, 1)
          && hasValidDetails(document)
          && (document.status == storedDocument.status
            || (isAwaitingUpload(storedDocument) && isAwaitingUpload(document)));
      }

      allow read: if isMember(resource.data.companyId);
      allow create: if isNewCompanyRecord(documentId, request.resource.data)
        && isNewDocument(request.resource.data);
      allow update: if isUploaderUpdate(resource.data, request.resource.data);
    }

    // Collections that only the server writes

    match /companies/{companyId} {
      allow read: if isAdmin() || isMember(companyId);
    }

    match /memberships/{membershipId} {
      allow read: if isCaller(resource.data.userId) || isMember(resource.data.companyId) || isAdmin();
    }

    match /transactions/{transactionId} {
      allow read: if isMember(resource.data.companyId);
    }

    match /todoRecurrences/{recurrenceId} {
      allow read: if isMember(resource.data.companyId);
    }

    match /categories/{categoryId} {
      allow read: if isMember(resource.data.companyId) || isAdmin();
    }

    match /dimensions/{dimensionId} {
      allow read: if isMember(resource.data.companyId) || isAdmin();
    }

    // One query spans all of a user's companies, so no membership can be checked here.
    // Removing a member deletes their summary in the same commit.
    match /companySummaries/{summaryId} {
      allow read: if isCaller(resource.data.userId);
    }

    match /todoTemplates/{templateId} {
      allow read: if isSignedIn() && isCurrentStaff(readDocument('users', request.auth.uid));
    }

    match /{collection}/{id} {
      allow get: if isMissingDocument() && collection in [
        'users', 'companies', 'memberships', 'todos', 'comments', 'transactions', 'categories',
        'dimensions', 'documents', 'messages', 'companySummaries'
      ];
    }
  }
}

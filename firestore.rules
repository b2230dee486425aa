rules_version = '2';

// Whatever no rule allows is denied, which includes every server-only collection.
// Numeric limits repeat LIMITS in domain/src/limits.ts; the rules tests check that they agree.
service cloud.firestore {
  match /databases/{database}/documents {
    function getRecord(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    function getCaller() {
      return getRecord('users', request.auth.uid);
    }

    // A token outlives a deactivation or a role change, so the user record must agree with it.
    function isMember() {
      return request.auth != null
        && getCaller().active == true
        && getCaller().orgId == request.auth.token.orgId
        && getCaller().role == request.auth.token.role;
    }

    function isMemberOf(orgId) {
      return isMember() && orgId == request.auth.token.orgId;
    }

    function hasManagerRole() {
      return request.auth.token.role in ['manager', 'admin'];
    }

    function isOwner(record) {
      return isMemberOf(record.orgId) && record.createdBy == request.auth.uid;
    }

    function isAssignee(record) {
      return request.auth.uid in record.assignedUserIds
        || record.assignedTeamIds.hasAny(getCaller().teamIds);
    }

    function isPresenter(presentation) {
      return presentation.status == 'published' && isAssignee(presentation);
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9-][A-Za-z0-9_-]{0,127}');
    }

    // A user id contains no underscore.
    function hasCallerPrefix(id) {
      return id.split('_')[0] == request.auth.uid && id != request.auth.uid;
    }

    function isCount(value) {
      return value is int && value >= 0;
    }

    // maximumLength counts code points. size() counts UTF-16 code units, two per code point at most.
    function isText(value, maximumLength) {
      return value is string && value.size() <= 2 * maximumLength;
    }

    function isTitle(value) {
      return isText(value, 120) && value.trim() != '';
    }

    function isList(value, maximumCount) {
      return value is list && value.size() <= maximumCount;
    }

    function hasFields(record, fields) {
      return record.keys().hasAll(fields) && record.keys().hasOnly(fields);
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function hasValidClient(record) {
      return (record.contactRef == null || isText(record.contactRef, 300))
        && isText(record.clientName, 300)
        && isText(record.clientCompany, 300)
        && (record.clientEmail == null
          || (isText(record.clientEmail, 254)
            && record.clientEmail == record.clientEmail.trim().lower()));
    }

    // The write queue reads an item back to learn whether its create was committed.
    function isOwnAbsentRecord(id) {
      return isMember() && resource == null && hasCallerPrefix(id);
    }

    function canReadMeetingRecord() {
      return isMemberOf(resource.data.orgId)
        && (hasManagerRole() || resource.data.userId == request.auth.uid);
    }

    function isOwnNewRecord(id) {
      return isMemberOf(request.resource.data.orgId)
        && request.resource.data.userId == request.auth.uid
        && request.resource.data.id == id
        && isId(id)
        && hasCallerPrefix(id);
    }

    match /organisations/{orgId} {
      allow get: if isMemberOf(orgId);
    }

    match /users/{userId} {
      // Even with a stale token or after deactivation: this is how the app learns of either.
      allow get: if request.auth != null && request.auth.uid == userId;
      allow read: if isMemberOf(resource.data.orgId);
      allow update: if isMember()
        && request.auth.uid == userId
        && changesOnly(['displayName'])
        && isTitle(request.resource.data.displayName);
    }

    match /teams/{teamId} {
      allow read: if isMemberOf(resource.data.orgId);
    }

    match /auditEvents/{eventId} {
      allow read: if isMemberOf(resource.data.orgId) && request.auth.token.role == 'admin';
    }

    match /documents/{documentId} {
      allow get: if isMember() && resource == null;
      allow read: if isMemberOf(resource.data.orgId)
        && (hasManagerRole() || isAssignee(resource.data));
      allow update: if isOwner(resource.data)
        && hasManagerRole()
        && changesOnly(['title', 'folder', 'updatedAt'])
        && isTitle(request.resource.data.title)
        && isText(request.resource.data.folder, 60)
        && isCount(request.resource.data.updatedAt);
    }

    match /presentations/{presentationId} {
      allow get: if isMember() && resource == null;
      allow read: if isMemberOf(resource.data.orgId)
        && (hasManagerRole() || isPresenter(resource.data));
    }

    match /presentationVersions/{versionId} {
      allow read: if isMemberOf(resource.data.orgId) && hasManagerRole();
    }

    match /presentationDrafts/{presentationId} {
      // The id belongs to the presentation's owner or, before publication, to the user it names.
      function ownsPresentationId() {
        return exists(/databases/$(database)/documents/presentations/$(presentationId))
          ? isOwner(getRecord('presentations', presentationId))
          : isMember() && hasCallerPrefix(presentationId);
      }

      function isValidDraft(draft) {
        return hasFields(draft, [
            'id', 'orgId', 'createdBy', 'updatedAt', 'title', 'tags', 'slides', 'personalFields',
            'expiresAt'
          ])
          && draft.id == presentationId
          && isId(draft.id)
          && isOwner(draft)
          && isCount(draft.updatedAt)
          && isText(draft.title, 120)
          && isList(draft.tags, 20)
          && isList(draft.slides, 300)
          && isList(draft.personalFields, 20)
          && (draft.expiresAt == null || isCount(draft.expiresAt));
      }

      allow get: if resource == null && ownsPresentationId();
      allow read: if isOwner(resource.data);
      allow create: if ownsPresentationId()
        && hasManagerRole()
        && isValidDraft(request.resource.data);
      allow update: if isOwner(resource.data)
        && hasManagerRole()
        && isValidDraft(request.resource.data);
      allow delete: if (resource == null ? ownsPresentationId() : isOwner(resource.data))
        && hasManagerRole();
    }

    match /scriptErrors/{errorId} {
      function isValidScriptError(record) {
        return hasFields(record, [
            'id', 'orgId', 'userId', 'sessionId', 'presentationId', 'presentationVersion',
            'slideId', 'slideTitle', 'message', 'occurredAt'
          ])
          && record.id == errorId
          && isId(record.id)
          && isId(record.sessionId)
          && isId(record.presentationId)
          && isCount(record.presentationVersion)
          && record.presentationVersion > 0
          && isId(record.slideId)
          && isText(record.slideTitle, 120)
          && isText(record.message, 500)
          && isCount(record.occurredAt);
      }

      allow read: if isMemberOf(resource.data.orgId)
        && isOwner(getRecord('presentations', resource.data.presentationId));
      allow create: if isMemberOf(request.resource.data.orgId)
        && request.resource.data.userId == request.auth.uid
        && hasCallerPrefix(errorId)
        && isValidScriptError(request.resource.data);
    }

    match /personalisations/{personalisationId} {
      function isValidPersonalisation(record) {
        return hasFields(record, [
            'id', 'orgId', 'userId', 'presentationId', 'contactRef', 'clientName', 'clientCompany',
            'clientEmail', 'values', 'skippedSlideIds', 'createdAt'
          ])
          && isId(record.presentationId)
          && hasValidClient(record)
          && record['values'] is map
          && record['values'].size() <= 20
          && isList(record.skippedSlideIds, 300)
          && isCount(record.createdAt);
      }

      allow get: if isOwnAbsentRecord(personalisationId);
      allow read: if canReadMeetingRecord();
      allow create: if isOwnNewRecord(personalisationId)
        && isValidPersonalisation(request.resource.data);
    }

    match /sessions/{sessionId} {
      // A meeting that took place is never refused for the presentation's current assignment or
      // status, or for a clock that changed between startedAt and endedAt.
      function isValidSession(session) {
        return hasFields(session, [
            'id', 'orgId', 'userId', 'presentationId', 'presentationVersion', 'presentationTitle',
            'slideCount', 'personalisationId', 'startedAt', 'endedAt', 'outcome', 'notes',
            'slideViews', 'lastSlideId', 'captures', 'crmLogged', 'syncState', 'skippedSlideIds',
            'contactRef', 'clientName', 'clientCompany', 'clientEmail', 'personalValues'
          ])
          && isId(session.presentationId)
          && isCount(session.presentationVersion)
          && session.presentationVersion > 0
          && isText(session.presentationTitle, 120)
          && isCount(session.slideCount)
          && (session.personalisationId == null || isId(session.personalisationId))
          && isList(session.skippedSlideIds, 300)
          && hasValidClient(session)
          && session.personalValues is map
          && session.personalValues.size() <= 20
          && isCount(session.startedAt)
          && isCount(session.endedAt)
          && session.outcome in ['positive', 'neutral', 'negative', 'none']
          && isText(session.notes, 10000)
          && isList(session.slideViews, 300)
          && isId(session.lastSlideId)
          && isList(session.captures, 200)
          && session.crmLogged == false
          && session.syncState == 'synced';
      }

      allow get: if isOwnAbsentRecord(sessionId);
      allow read: if canReadMeetingRecord();
      allow create: if isOwnNewRecord(sessionId) && isValidSession(request.resource.data);
    }

    match /crmLogRequests/{sessionId} {
      function isValidCrmLogRequest(record) {
        return hasFields(record, [
            'id', 'orgId', 'userId', 'contactId', 'contactName', 'timeZone', 'createdAt', 'status',
            'errorCode', 'errorDetail', 'taskId'
          ])
          && record.contactId.matches('003[A-Za-z0-9]{12}([A-Za-z0-9]{3})?')
          && isText(record.contactName, 300)
          && isText(record.timeZone, 100)
          && isCount(record.createdAt)
          && record.createdAt <= 9007199254740991
          && record.status == 'queued'
          && [record.errorCode, record.errorDetail, record.taskId].hasOnly([null]);
      }

      allow get: if isOwnAbsentRecord(sessionId);
      allow read: if canReadMeetingRecord();
      allow create: if isOwnNewRecord(sessionId)
        && getRecord('sessions', sessionId).userId == request.auth.uid
        && isValidCrmLogRequest(request.resource.data);
    }

    match /emailSends/{sendId} {
      function isQueued(send) {
        return send.status == 'queued'
          && send.opens == 0
          && [
            send.errorCode, send.errorDetail, send.sentAt, send.firstOpenedAt, send.linkExpiresAt,
            send.linkRevokedAt
          ].hasOnly([null]);
      }

      // The server checks the items and the address when it sends.
      function isValidEmailSend(send) {
        return hasFields(send, [
            'id', 'orgId', 'userId', 'ownerId', 'to', 'toName', 'subject', 'body', 'itemIds',
            'items', 'sessionId', 'trackingToken', 'linkLifetimeDays', 'notifiesOnView',
            'createdAt', 'status', 'errorCode', 'errorDetail', 'sentAt', 'opens', 'firstOpenedAt',
            'linkExpiresAt', 'linkRevokedAt'
          ])
          && send.ownerId == send.userId
          && isText(send.to, 254)
          && send.to == send.to.trim().lower()
          && isText(send.toName, 300)
          && isText(send.subject, 200)
          && isText(send.body, 10000)
          && isList(send.items, 10)
          && send.items.size() > 0
          && send.itemIds is list
          && send.itemIds.size() == send.items.size()
          && (send.sessionId == null || isId(send.sessionId))
          && send.trackingToken.matches('[0-9a-f-]{36}')
          && send.linkLifetimeDays is int
          && send.linkLifetimeDays >= 1
          && send.linkLifetimeDays <= 365
          && send.notifiesOnView is bool
          && isCount(send.createdAt)
          && isQueued(send);
      }

      allow get: if isOwnAbsentRecord(sendId);
      allow read: if isMemberOf(resource.data.orgId)
        && (hasManagerRole() || resource.data.ownerId == request.auth.uid);
      allow create: if isOwnNewRecord(sendId) && isValidEmailSend(request.resource.data);
    }

    match /conversations/{conversationId} {
      // The id of a direct conversation or a group contains the ids of the users who can create it.
      allow get: if isMember() && resource == null && request.auth.uid in conversationId.split('_');
      allow read: if isMemberOf(resource.data.orgId) && request.auth.uid in resource.data.memberIds;
    }

    match /messages/{messageId} {
      // A trigger updates a team conversation's memberIds, so the caller's teamIds changes first.
      function isInConversation(conversationId) {
        let conversation = getRecord('conversations', conversationId);
        return request.auth.uid in conversation.memberIds
          && (conversation.teamId == null || conversation.teamId in getCaller().teamIds);
      }

      function isAttachment(attachment, id) {
        return attachment.size() == 3
          && attachment.kind in ['presentation', 'document']
          && attachment.id == id
          && isId(id)
          && isText(attachment.title, 120);
      }

      // Rules have no loops.
      function hasValidAttachments(attachments, ids) {
        let count = attachments.size();
        return isList(attachments, 10)
          && ids is list
          && ids.size() == count
          && (count <= 0 || isAttachment(attachments[0], ids[0]))
          && (count <= 1 || isAttachment(attachments[1], ids[1]))
          && (count <= 2 || isAttachment(attachments[2], ids[2]))
          && (count <= 3 || isAttachment(attachments[3], ids[3]))
          && (count <= 4 || isAttachment(attachments[4], ids[4]))
          && (count <= 5 || isAttachment(attachments[5], ids[5]))
          && (count <= 6 || isAttachment(attachments[6], ids[6]))
          && (count <= 7 || isAttachment(attachments[7], ids[7]))
          && (count <= 8 || isAttachment(attachments[8], ids[8]))
          && (count <= 9 || isAttachment(attachments[9], ids[9]));
      }

      function isValidMessage(message) {
        return hasFields(message, [
            'id', 'orgId', 'conversationId', 'senderId', 'text', 'attachmentIds', 'attachments',
            'sentAt', 'sequence', 'state'
          ])
          && message.id == messageId
          && isId(messageId)
          && isId(message.conversationId)
          && isText(message.text, 10000)
          && hasValidAttachments(message.attachments, message.attachmentIds)
          && (message.text.trim() != '' || message.attachments.size() > 0)
          && isCount(message.sentAt)
          // The latest time that a JavaScript Date holds.
          && message.sentAt <= 8640000000000000
          && message.sequence == null
          && message.state == 'sent';
      }

      // The write queue reads the sender's message back, even after they left the conversation.
      allow get: if isMember() && hasCallerPrefix(messageId);
      allow read: if isMemberOf(resource.data.orgId)
        && isInConversation(resource.data.conversationId);
      allow create: if isMemberOf(request.resource.data.orgId)
        && request.resource.data.senderId == request.auth.uid
        && hasCallerPrefix(messageId)
        && isValidMessage(request.resource.data)
        && isInConversation(request.resource.data.conversationId);
    }

    match /readMarkers/{markerId} {
      // Membership is not required: a marker that was queued before its user left is harmless.
      function isOwnValidMarker(marker) {
        return isMemberOf(marker.orgId)
          && hasFields(marker, ['id', 'orgId', 'userId', 'conversationId', 'readCount'])
          && marker.userId == request.auth.uid
          && isId(marker.conversationId)
          && marker.id == markerId
          && markerId == marker.userId + '_' + marker.conversationId
          && isCount(marker.readCount);
      }

      allow get: if isOwnAbsentRecord(markerId);
      allow read: if isMemberOf(resource.data.orgId) && resource.data.userId == request.auth.uid;
      allow create, update: if isOwnValidMarker(request.resource.data);
    }

    // Five minutes of tolerance. A phone whose clock is further off reads the server's time.
    function isNotInFuture(time) {
      return isCount(time) && time <= request.time.toMillis() + 300000;
    }

    match /devices/{deviceId} {
      function isSafeCount(value) {
        return isCount(value) && value <= 9007199254740991;
      }

      function hasValidFailures(device) {
        let times = device.lastFailureTimes;
        return isList(device.failures, 20)
          && isNotInFuture(device.lastFailureAt)
          && times.keys().hasOnly(['storage', 'access', 'media', 'refusal', 'internal'])
          && isNotInFuture(times.get('storage', 0))
          && isNotInFuture(times.get('access', 0))
          && isNotInFuture(times.get('media', 0))
          && isNotInFuture(times.get('refusal', 0))
          && isNotInFuture(times.get('internal', 0));
      }

      function isValidDevice(device) {
        return hasFields(device, [
            'id', 'orgId', 'userId', 'model', 'system', 'appVersion', 'reportedAt', 'lastSyncedAt',
            'status', 'assignedItemCount', 'readyItemCount', 'usedBytes', 'pendingItemCount',
            'failedItemCount', 'failures', 'lastFailureAt', 'lastFailureTimes'
          ])
          && isText(device.model, 100)
          && isText(device.system, 100)
          && isText(device.appVersion, 100)
          && isNotInFuture(device.reportedAt)
          && device.reportedAt >= request.time.toMillis() - 300000
          && (device.lastSyncedAt == null || isNotInFuture(device.lastSyncedAt))
          && device.status in ['ready', 'not-ready', 'signed-out']
          && isSafeCount(device.assignedItemCount)
          && isSafeCount(device.readyItemCount)
          && isSafeCount(device.usedBytes)
          && isSafeCount(device.pendingItemCount)
          && isSafeCount(device.failedItemCount)
          && hasValidFailures(device);
      }

      allow get: if isMember() && request.auth.token.role == 'admin' && resource == null;
      allow read: if isMemberOf(resource.data.orgId) && request.auth.token.role == 'admin';
      allow create, update: if isOwnNewRecord(deviceId) && isValidDevice(request.resource.data);
    }

    match /userActivities/{userId} {
      allow create, update: if isMemberOf(request.resource.data.orgId)
        && request.auth.uid == userId
        && hasFields(request.resource.data, ['id', 'orgId', 'lastSyncedAt'])
        && request.resource.data.id == userId
        && isNotInFuture(request.resource.data.lastSyncedAt);
    }

    match /emailActivities/{sendId} {
      function ownsLink() {
        return getRecord('emailSends', sendId).ownerId == request.auth.uid;
      }

      allow get: if isOwnAbsentRecord(sendId) || (isMember() && resource == null && ownsLink());
      allow read: if isMemberOf(resource.data.orgId) && (hasManagerRole() || ownsLink());
    }
  }
}

rules_version = '2';

// A client writes only documents that it owns. Every path without a rule is denied, including
// connectionSecrets and redeemedTransactions.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    // The token of a deleted account stays valid for up to an hour, so a write needs the profile.
    function canWriteAs(userId) {
      return isUser(userId) && exists(/databases/$(database)/documents/users/$(userId));
    }

    function changesOnly(keys) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(keys);
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isNullableText(value, maxLength) {
      return value == null || isText(value, maxLength);
    }

    function isNullableNumber(value) {
      return value == null || value is number;
    }

    function isNullableBool(value) {
      return value == null || value is bool;
    }

    // The id of a synced record starts with the id of its owner.
    function ownsRecordId(recordId) {
      return isSignedIn() && recordId.split('_')[0] == request.auth.uid;
    }

    function isSyncedWrite(recordId) {
      let data = request.resource.data;
      return ownsRecordId(recordId) && canWriteAs(data.userId) && data.id == recordId
        && data.deleted is bool && data.updatedAt == request.time;
    }

    function isSyncedCreate(recordId, keys) {
      return isSyncedWrite(recordId) && request.resource.data.createdAt == request.time
        && request.resource.data.keys()
          .hasOnly(keys.concat(['id', 'userId', 'deleted', 'createdAt', 'updatedAt']));
    }

    // `createdAt` is immutable, so a second phone's create cannot overwrite the record.
    function isSyncedUpdate(recordId, keys) {
      return isSyncedWrite(recordId) && changesOnly(keys.concat(['deleted', 'updatedAt']));
    }

    function hasValidSource(data) {
      return data.source in ['imported', 'manual'] && isNullableText(data.sourceId, 500)
        && isNullableText(data.externalId, 2000);
    }

    match /users/{userId} {
      function isValidProfile(data) {
        let notifications = data.preferences.notifications;
        return isText(data.displayName, 60) && data.displayName.trim().size() > 0
          && data.locale in ['en', 'de']
          && data.preferences.keys().hasOnly(['primaryConnectionId', 'notifications'])
          && isNullableText(data.preferences.primaryConnectionId, 500)
          && notifications.keys().toSet() == resource.data.preferences.notifications.keys().toSet()
          && notifications.values().hasOnly([true, false]);
      }

      allow get: if isUser(userId);
      allow update: if isUser(userId) && changesOnly(['displayName', 'locale', 'preferences'])
        && isValidProfile(request.resource.data);

      match /notifications/{notificationId} {
        allow read: if isUser(userId);
        allow update: if canWriteAs(userId) && changesOnly(['read'])
          && request.resource.data.read is bool;
      }

      match /blockedUsers/{blockedUserId} {
        allow read: if isUser(userId);
        allow create, update: if canWriteAs(userId) && blockedUserId != userId
          && request.resource.data.keys().hasOnly(['blockedUserId', 'displayName'])
          && request.resource.data.blockedUserId == blockedUserId
          && isText(request.resource.data.displayName, 60)
          && exists(/databases/$(database)/documents/users/$(blockedUserId));
        allow delete: if canWriteAs(userId);
      }

      match /courses/{courseId} {
        function getMutableKeys() {
          return ['source', 'fields', 'overrides', 'color', 'shortName', 'absenceAllowance',
            'classReminders', 'hidden'];
        }

        function areValidFields(fields) {
          return fields.keys().hasOnly(['code', 'title', 'termId'])
            && isText(fields.get('title', ''), 500)
            && isNullableText(fields.get('code', null), 500)
            && isNullableText(fields.get('termId', null), 500);
        }

        function isValidCourse(data) {
          return data.source in ['portal', 'feed', 'manual']
            && isNullableText(data.institutionId, 200)
            && areValidFields(data.fields) && areValidFields(data.overrides)
            && isText(data.color, 20) && isNullableText(data.shortName, 60)
            && isNullableNumber(data.absenceAllowance) && isNullableBool(data.classReminders)
            && data.hidden is bool;
        }

        allow read: if isUser(userId);
        allow create: if isUser(userId) && isValidCourse(request.resource.data)
          && isSyncedCreate(courseId, getMutableKeys().concat(['institutionId']));
        allow update: if isUser(userId) && isValidCourse(request.resource.data)
          && isSyncedUpdate(courseId, getMutableKeys());
      }
    }

    match /institutions/{institutionId} {
      allow read: if isSignedIn();
    }

    match /connections/{connectionId} {
      function getMutableKeys() {
        return ['institution', 'portals', 'automationNoticeAccepted'];
      }

      function isValidConnection(data) {
        return connectionId == data.userId + '_' + data.institutionId && data.isListed is bool
          && data.portalLanguage in ['en', 'de'] && data.institution is map && data.portals is map
          && data.automationNoticeAccepted is bool;
      }

      allow get: if ownsRecordId(connectionId);
      allow list: if isUser(resource.data.userId);
      allow create: if isValidConnection(request.resource.data)
        && request.resource.data.serverAuthorized == false
        && request.resource.data.serverSession == null
        && isSyncedCreate(connectionId, getMutableKeys().concat(
          ['institutionId', 'isListed', 'portalLanguage', 'serverAuthorized', 'serverSession']));
      allow update: if isValidConnection(request.resource.data)
        && isSyncedUpdate(connectionId, getMutableKeys());
    }

    match /events/{eventId} {
      function getMutableKeys() {
        return ['seriesId', 'fields', 'overrides', 'change', 'hidden'];
      }

      function areValidFields(fields) {
        return fields.keys().hasOnly(['courseId', 'kind', 'format', 'title', 'subtitle', 'room',
            'startsAt', 'endsAt', 'allDay', 'cancelled'])
          && fields.get('kind', 'other') in ['class', 'exam', 'other']
          && isText(fields.get('title', ''), 500)
          && isNullableText(fields.get('subtitle', null), 500)
          && isNullableText(fields.get('room', null), 500)
          && fields.get('startsAt', 0) is number && fields.get('endsAt', 0) is number;
      }

      function isValidEvent(data) {
        return hasValidSource(data) && areValidFields(data.fields)
          && areValidFields(data.overrides) && isNullableText(data.seriesId, 500)
          && (data.change == null || data.change is map) && data.hidden is bool;
      }

      allow get: if ownsRecordId(eventId);
      allow list: if isUser(resource.data.userId);
      allow create: if isValidEvent(request.resource.data)
        && isSyncedCreate(eventId, getMutableKeys().concat(['source', 'sourceId', 'externalId']));
      allow update: if isValidEvent(request.resource.data)
        && isSyncedUpdate(eventId, getMutableKeys());
    }

    match /coursework/{courseworkId} {
      function getMutableKeys() {
        return ['fields', 'overrides', 'change', 'done', 'sourceDone', 'note'];
      }

      function areValidFields(fields) {
        return fields.keys().hasOnly(['courseId', 'kind', 'title', 'dueAt', 'sourceUrl'])
          && fields.get('kind', 'quiz') in ['quiz', 'assignment']
          && isText(fields.get('title', ''), 500) && isNullableNumber(fields.get('dueAt', null))
          && isNullableText(fields.get('sourceUrl', null), 2000);
      }

      function isValidCoursework(data) {
        return hasValidSource(data) && areValidFields(data.fields)
          && areValidFields(data.overrides) && (data.change == null || data.change is map)
          && data.done is bool && isNullableBool(data.sourceDone) && isText(data.note, 4000);
      }

      allow get: if ownsRecordId(courseworkId);
      allow list: if isUser(resource.data.userId);
      allow create: if isValidCoursework(request.resource.data) && isSyncedCreate(courseworkId,
        getMutableKeys().concat(['source', 'sourceId', 'externalId']));
      allow update: if isValidCoursework(request.resource.data)
        && isSyncedUpdate(courseworkId, getMutableKeys());
    }

    match /attendance/{eventId} {
      function isValidAttendance(data) {
        return data.state in [null, 'present', 'absent', 'excused'] && isText(data.note, 4000);
      }

      allow get: if ownsRecordId(eventId);
      allow list: if isUser(resource.data.userId);
      allow create: if isValidAttendance(request.resource.data)
        && isSyncedCreate(eventId, ['state', 'note']);
      allow update: if isValidAttendance(request.resource.data)
        && isSyncedUpdate(eventId, ['state', 'note']);
    }

    match /jobs/{jobId} {
      allow read: if isUser(resource.data.userId);

      match /logs/{entryId} {
        allow read: if isUser(get(/databases/$(database)/documents/jobs/$(jobId)).data.userId);
      }
    }

    match /creditLedger/{entryId} {
      allow read: if isUser(resource.data.userId);
    }

    match /pairedBrowsers/{browserId} {
      allow read: if isUser(resource.data.userId);
    }

    match /relayMessages/{messageId} {
      allow read: if isUser(resource.data.userId) && resource.data.kind == 'request';
    }

    match /courses/{courseId} {
      allow read: if isSignedIn();
    }

    match /communities/{communityId} {
      allow read: if isSignedIn();
    }

    match /memberships/{membershipId} {
      allow read: if isUser(resource.data.userId);
    }

    function getOwnRecord(collectionId, key) {
      let recordId = request.auth.uid + '_' + key;
      return get(/databases/$(database)/documents/$(collectionId)/$(recordId)).data;
    }

    // A membership counts only while its owner is connected to the community's institution.
    function hasRole(communityId, roles) {
      let membership = getOwnRecord('memberships', communityId);
      return membership.role in roles
        && !getOwnRecord('connections', membership.community.institutionId).deleted;
    }

    function isMember(communityId) {
      return isSignedIn() && hasRole(communityId, ['member', 'moderator']);
    }

    function isModerator(communityId) {
      return isSignedIn() && hasRole(communityId, ['moderator']);
    }

    match /posts/{postId} {
      // getAfter, because one batch creates a thread and its author's follow.
      function getPost(id) {
        return getAfter(/databases/$(database)/documents/posts/$(id)).data;
      }

      function canRespondTo(post) {
        return !post.hidden && !post.deleted && isMember(post.communityId);
      }

      function isValidAttachment(attachment) {
        return attachment.keys().hasOnly(['id', 'kind', 'name', 'url', 'bytes', 'mime', 'durationSec'])
          && attachment.id.matches('[A-Za-z0-9_-]{1,200}')
          && isText(attachment.name, 500) && isText(attachment.mime, 200)
          && isText(attachment.url, 2000) && attachment.url.matches('https?://.+')
          && attachment.bytes is int && attachment.bytes >= 0 && attachment.bytes <= 20 * 1024 * 1024
          && (attachment.kind == 'voice'
            ? attachment.durationSec is int && attachment.durationSec > 0
              && attachment.durationSec <= 300
            : attachment.kind in ['image', 'file'] && attachment.durationSec == null);
      }

      // Rules have no loops.
      function areValidAttachments(attachments) {
        return attachments is list && attachments.size() <= 4
          && (attachments.size() < 1 || isValidAttachment(attachments[0]))
          && (attachments.size() < 2 || isValidAttachment(attachments[1]))
          && (attachments.size() < 3 || isValidAttachment(attachments[2]))
          && (attachments.size() < 4 || isValidAttachment(attachments[3]));
      }

      function hasValidContent(data) {
        return isText(data.body, 4000) && areValidAttachments(data.attachments)
          && (data.body.trim().size() > 0 || data.attachments.size() > 0);
      }

      function acceptsReply(thread, communityId) {
        return thread.communityId == communityId && thread.threadId == null && canRespondTo(thread);
      }

      function isValidNewPost(data) {
        return data.keys().hasOnly(['id', 'communityId', 'threadId', 'authorId', 'authorName', 'body',
            'attachments', 'edited', 'deleted', 'createdAt', 'votes', 'replyCount', 'hidden'])
          && data.id == postId && postId.matches('[A-Za-z0-9_-]{1,200}') && isUser(data.authorId)
          && data.authorName
            == get(/databases/$(database)/documents/users/$(data.authorId)).data.displayName
          && data.votes == 0 && data.replyCount == 0 && data.hidden == false
          && data.edited == false && data.deleted == false && data.createdAt == request.time
          && hasValidContent(data)
          && (data.threadId == null
            ? isMember(data.communityId)
            : acceptsReply(getPost(data.threadId), data.communityId));
      }

      function isEdit(data) {
        return changesOnly(['body', 'attachments', 'edited']) && data.edited == true
          && hasValidContent(data) && canRespondTo(resource.data);
      }

      // A trigger then removes the post, or only its author when other students have replied.
      function isDeletion(data) {
        return changesOnly(['body', 'attachments', 'deleted']) && data.deleted == true
          && data.body == '' && data.attachments == [];
      }

      allow get: if isSignedIn() && resource == null;
      allow read: if isUser(resource.data.authorId)
        || (resource.data.hidden == false && isMember(resource.data.communityId))
        || isModerator(resource.data.communityId);
      allow create: if isValidNewPost(request.resource.data);
      allow update: if canWriteAs(resource.data.authorId)
        && (isDeletion(request.resource.data) || isEdit(request.resource.data));

      match /votes/{userId} {
        allow get: if isUser(userId);
        allow create: if canWriteAs(userId) && canRespondTo(getPost(postId))
          && request.resource.data == { 'userId': userId, 'postId': postId, 'createdAt': request.time };
      }

      match /follows/{userId} {
        allow get: if isUser(userId);
        allow create, update: if canWriteAs(userId) && canRespondTo(getPost(postId))
          && getPost(postId).threadId == null && request.resource.data == { 'userId': userId };
        allow delete: if canWriteAs(userId);
      }

      match /reports/{userId} {
        function isValidReport(data) {
          return data.keys().hasOnly(['postId', 'communityId', 'reporterId', 'reason', 'state'])
            && data.postId == postId && data.communityId == getPost(postId).communityId
            && data.reporterId == userId && data.state == 'open'
            && data.reason in ['spam', 'harassment', 'cheating', 'privacy', 'other'];
        }

        allow get: if isUser(userId);
        allow create: if canWriteAs(userId) && canRespondTo(getPost(postId))
          && getPost(postId).authorId != userId && isValidReport(request.resource.data);
      }
    }

    match /{path=**}/votes/{userId} {
      allow list: if isUser(resource.data.userId);
    }

    match /{path=**}/reports/{userId} {
      allow read: if isModerator(resource.data.communityId);
    }
  }
}

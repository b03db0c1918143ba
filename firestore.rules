rules_version = '2';

// Whatever no rule allows is denied. The limits repeat functions/domain; docs/data-and-access.md
// summarises who reads and writes what.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function getDocument(collection, documentId) {
      return get(/databases/$(database)/documents/$(collection)/$(documentId)).data;
    }

    // An ID token outlives its account, so every write checks that deletion has not been requested.
    function isActiveUser(userId) {
      return isUser(userId) && !('deletionRequestedAt' in getDocument('users', userId));
    }

    function hasExactFields(data, fields) {
      return data.keys().hasOnly(fields) && data.keys().hasAll(fields);
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.trim().size() >= minLength && value.size() <= maxLength;
    }

    function isIntBetween(value, minimum, maximum) {
      return value is int && value >= minimum && value <= maximum;
    }

    function isOptionalRoomTag(value) {
      return value == null || value in [
        'livingRoom', 'kitchen', 'diningRoom', 'mainBedroom', 'secondBedroom', 'thirdBedroom',
        'bathroom', 'secondBathroom', 'study', 'hallway', 'balcony', 'garden', 'outside', 'other'
      ];
    }

    function hasPropertyAccess(propertyId) {
      return isSignedIn()
        && exists(/databases/$(database)/documents/propertyAccess/$(propertyId + '_' + request.auth.uid));
    }

    function isViewingParticipant(viewingId) {
      return isSignedIn() && request.auth.uid in getDocument('viewings', viewingId).participantIds;
    }

    // setRole creates the document and alone writes `role`.
    match /users/{userId} {
      function isValidProfile(data) {
        let settings = data.notificationSettings;
        return isText(data.displayName, 1, 60)
          && (data.avatarKey == null || data.avatarKey.matches('users/' + userId + '/avatar/[\\w-]{1,64}'))
          && hasExactFields(settings, ['reminders', 'inviteReplies', 'reportReady', 'unreadMessages'])
          && settings.reminders is bool
          && settings.inviteReplies is bool
          && settings.reportReady is bool
          && settings.unreadMessages is bool;
      }

      allow get: if isUser(userId);
      allow update: if isActiveUser(userId)
        && changesOnly(['displayName', 'avatarKey', 'notificationSettings'])
        && isValidProfile(request.resource.data);
    }

    // Rules cannot count documents, so an active property proves that it has a photo by naming a cover.
    // deleteProperty alone deletes a property, because the deletion cascades.
    match /properties/{propertyId} {
      function hasValidDetails(data) {
        return isText(data.title, 3, 80)
          && isText(data.addressText, 0, 200)
          && isText(data.description, 0, 2000)
          && data.rentAmount is number && data.rentAmount > 0 && data.rentAmount <= 999999999
          && data.currencyCode.matches('[A-Z]{3}')
          && data.rentPeriod in ['week', 'month']
          && isIntBetween(data.bedrooms, 0, 20)
          && isIntBetween(data.bathrooms, 0, 20);
      }

      function hasNoCover(data) {
        return data.coverMediaId == null && data.coverKey == null && data.photoCount == 0;
      }

      function hasUploadedCover(data) {
        let cover = getAfter(/databases/$(database)/documents/media/$(data.coverMediaId)).data;
        return isIntBetween(data.photoCount, 1, 20)
          && cover.propertyId == propertyId
          && cover.kind == 'photo'
          && cover.storageKey == data.coverKey
          && getDocument('uploads', data.coverMediaId).storageKey == data.coverKey;
      }

      function isValidProperty(data) {
        return hasExactFields(data, [
            'ownerId', 'title', 'addressText', 'description', 'rentAmount', 'currencyCode',
            'rentPeriod', 'bedrooms', 'bathrooms', 'status', 'coverMediaId', 'coverKey', 'photoCount',
            'createdAt', 'updatedAt'
          ])
          && hasValidDetails(data)
          && data.status in ['draft', 'active', 'archived']
          && data.updatedAt == request.time
          && (hasNoCover(data) ? data.status != 'active' : hasUploadedCover(data));
      }

      // A save reads the document first, to tell a create from the retry of a committed one.
      allow get: if isSignedIn() && resource == null;
      allow get: if hasPropertyAccess(propertyId);
      allow read: if isUser(resource.data.ownerId);
      allow create: if isActiveUser(request.resource.data.ownerId)
        && getDocument('users', request.auth.uid).role == 'landlord'
        && request.resource.data.createdAt == request.time
        && isValidProperty(request.resource.data);
      allow update: if isActiveUser(resource.data.ownerId)
        && request.resource.data.ownerId == resource.data.ownerId
        && request.resource.data.createdAt == resource.data.createdAt
        && isValidProperty(request.resource.data);
    }

    // A save writes a property and up to 25 media documents in one commit, which allows 20 distinct
    // lookups. These rules therefore look up only the user and the property.
    match /media/{mediaId} {
      function getPropertyAfter(propertyId) {
        return getAfter(/databases/$(database)/documents/properties/$(propertyId)).data;
      }

      function hasOwnKey(data, directory) {
        return data.storageKey
          == ['users', data.ownerId, 'properties', data.propertyId, directory, mediaId].join('/');
      }

      function isImageFile(data) {
        return data.mimeType == 'image/jpeg'
          && isIntBetween(data.sizeBytes, 1, 15 * 1024 * 1024)
          && data.pageCount == null;
      }

      function isPdfFile(data) {
        return data.mimeType == 'application/pdf'
          && isIntBetween(data.sizeBytes, 1, 25 * 1024 * 1024)
          && data.pageCount is int && data.pageCount >= 1;
      }

      function isValidPhoto(data) {
        return hasOwnKey(data, 'photos')
          && isImageFile(data)
          && isIntBetween(data.order, 0, 19)
          && isOptionalRoomTag(data.roomTag)
          && data.name == null;
      }

      function isValidFloorplan(data) {
        return hasOwnKey(data, 'floorplans')
          && (isImageFile(data) || isPdfFile(data))
          && isIntBetween(data.order, 0, 4)
          && data.roomTag == null
          && isText(data.name, 1, 120);
      }

      function isValidMedia(data) {
        return hasExactFields(data, [
            'ownerId', 'propertyId', 'kind', 'storageKey', 'mimeType', 'sizeBytes', 'pageCount',
            'order', 'uploadState', 'roomTag', 'name'
          ])
          && data.uploadState in ['pending', 'uploaded', 'failed']
          && ((data.kind == 'photo' && isValidPhoto(data))
            || (data.kind == 'floorplan' && isValidFloorplan(data)));
      }

      allow read: if hasPropertyAccess(resource.data.propertyId)
        || isUser(getDocument('properties', resource.data.propertyId).ownerId);
      allow create: if isActiveUser(request.resource.data.ownerId)
        && isUser(getPropertyAfter(request.resource.data.propertyId).ownerId)
        && isValidMedia(request.resource.data);
      allow update: if isActiveUser(resource.data.ownerId)
        && changesOnly(['order', 'roomTag', 'name'])
        && isValidMedia(request.resource.data);
      allow delete: if isActiveUser(resource.data.ownerId)
        && getPropertyAfter(resource.data.propertyId).coverMediaId != mediaId;
    }

    // The items of `questions` are validated where they are read; see getValidQuestions.
    match /questionnaires/{propertyId} {
      function isPropertyOwner() {
        return isUser(getDocument('properties', propertyId).ownerId);
      }

      function isValidQuestionnaire(data) {
        return hasExactFields(data, ['ownerId', 'propertyId', 'questions', 'updatedAt'])
          && data.propertyId == propertyId
          && data.questions is list
          && data.questions.size() <= 30
          && data.updatedAt == request.time;
      }

      // A property that is still queued on the owner's device has no document yet.
      allow get: if (isSignedIn() && resource == null)
        || isUser(resource.data.ownerId)
        || hasPropertyAccess(propertyId);
      allow list: if isUser(resource.data.ownerId);
      allow create, update: if isActiveUser(request.resource.data.ownerId)
        && isPropertyOwner()
        && isValidQuestionnaire(request.resource.data);
    }

    // Host and tenants share viewings and invites, so only functions write them.
    // No rule matches propertyAccess or inviteMailJobs: clients can neither read nor write those.
    match /viewings/{viewingId} {
      allow read: if isUser(resource.data.hostId)
        || (isSignedIn() && request.auth.uid in resource.data.participantIds);
    }

    match /invites/{inviteId} {
      function isSentToVerifiedAddress(invite) {
        return isSignedIn()
          && request.auth.token.email_verified == true
          && invite.email == request.auth.token.email.lower()
          && invite.isSuppressed == false;
      }

      allow read: if isUser(resource.data.hostId)
        || isUser(resource.data.tenantId)
        || isSentToVerifiedAddress(resource.data);
    }

    match /viewings/{viewingId} {
      // getVideoToken writes the session, so nobody takes part in a call without a token.
      function holdsSession(userId, sessionId) {
        let viewing = getDocument('viewings', viewingId);
        return isActiveUser(userId)
          && viewing.status == 'live'
          && userId in viewing.participantIds
          && get(/databases/$(database)/documents/viewings/$(viewingId)/sessions/$(userId)).data.sessionId == sessionId;
      }

      match /sessions/{userId} {
        allow read: if isViewingParticipant(viewingId);
      }

      match /signals/{signalId} {
        function isValidSignal(data) {
          return hasExactFields(data, [
              'senderId', 'senderSessionId', 'recipientId', 'recipientSessionId',
              'revision', 'sdp', 'candidates', 'restartRequestCount'
            ])
            && signalId == data.senderId + '_' + data.recipientId
            && data.recipientId != data.senderId
            && data.recipientId in getDocument('viewings', viewingId).participantIds
            && isText(data.recipientSessionId, 1, 64)
            && data.revision is int
            && data.restartRequestCount is int
            && isText(data.sdp, 0, 50000)
            && data.candidates is list
            && data.candidates.size() <= 100;
        }

        allow read: if isUser(resource.data.recipientId) && isViewingParticipant(viewingId);
        allow create, update: if holdsSession(request.resource.data.senderId, request.resource.data.senderSessionId)
          && isValidSignal(request.resource.data);
      }

      match /presence/{userId} {
        // A room enters shownRooms only by being the current room, which validates its tag.
        function hasValidRooms(data) {
          let previousRooms = resource == null ? [] : resource.data.get('shownRooms', []);
          return userId == getDocument('viewings', viewingId).hostId
            && data.currentRoomTag != null
            && isOptionalRoomTag(data.currentRoomTag)
            && data.shownRooms.toSet() == previousRooms.concat([data.currentRoomTag]).toSet()
            && data.shownRooms.size() == data.shownRooms.toSet().size();
        }

        function isValidPresence(data) {
          let fields = ['sessionId', 'isInCall', 'isMuted', 'isCameraOn'];
          return data.isInCall is bool
            && data.isMuted is bool
            && data.isCameraOn is bool
            && (hasExactFields(data, fields)
              || (hasExactFields(data, fields.concat(['currentRoomTag', 'shownRooms'])) && hasValidRooms(data)));
        }

        allow read: if isViewingParticipant(viewingId);
        allow create, update: if holdsSession(userId, request.resource.data.sessionId)
          && isValidPresence(request.resource.data);
      }
    }

    function isLiveParticipant(userId, viewingId) {
      let viewing = getDocument('viewings', viewingId);
      return isActiveUser(userId) && viewing.status == 'live' && userId in viewing.participantIds;
    }

    function isActiveViewingTenant(userId, viewing) {
      return isActiveUser(userId) && userId in viewing.participantIds && userId != viewing.hostId;
    }

    function isAuthorOrHost(authorId, viewingId) {
      return isUser(authorId) || isUser(getDocument('viewings', viewingId).hostId);
    }

    function isVideoOffset(value) {
      return isIntBetween(value, 0, 10800);
    }

    match /comments/{commentId} {
      function isValidComment(data) {
        return hasExactFields(data, [
            'viewingId', 'authorId', 'category', 'sentiment', 'text', 'videoOffsetSec', 'createdAt'
          ])
          && data.category in ['condition', 'space', 'light', 'noise', 'amenities', 'other']
          && data.sentiment in ['positive', 'neutral', 'concern']
          && isText(data.text, 1, 500)
          && isVideoOffset(data.videoOffsetSec)
          && data.createdAt == request.time;
      }

      allow read: if isViewingParticipant(resource.data.viewingId);
      allow create: if isValidComment(request.resource.data)
        && isLiveParticipant(request.resource.data.authorId, request.resource.data.viewingId);
    }

    match /screenshots/{fileId} {
      function isValidScreenshot(data) {
        return hasExactFields(data, [
            'viewingId', 'authorId', 'storageKey', 'roomTag', 'videoOffsetSec', 'createdAt'
          ])
          && data.storageKey
            == 'users/' + data.authorId + '/viewings/' + data.viewingId + '/screenshots/' + fileId
          && isOptionalRoomTag(data.roomTag)
          && isVideoOffset(data.videoOffsetSec)
          && data.createdAt == request.time;
      }

      // The outbox reads a replaceable document before it writes it, also the first time.
      allow get: if isSignedIn() && resource == null;
      allow read: if isAuthorOrHost(resource.data.authorId, resource.data.viewingId);
      allow create: if isValidScreenshot(request.resource.data)
        && isLiveParticipant(request.resource.data.authorId, request.resource.data.viewingId);
      allow update: if changesOnly(['roomTag'])
        && isOptionalRoomTag(request.resource.data.roomTag)
        && isLiveParticipant(resource.data.authorId, resource.data.viewingId);
      allow delete: if isLiveParticipant(resource.data.authorId, resource.data.viewingId);
    }

    match /answers/{answerId} {
      function canEditAnswer(data) {
        let viewing = getDocument('viewings', data.viewingId);
        return isActiveViewingTenant(data.tenantId, viewing)
          && (viewing.status == 'live'
            || (viewing.status == 'ended' && request.time < viewing.endedAt + duration.value(24, 'h')));
      }

      function isValidAnswer(data) {
        return hasExactFields(data, ['viewingId', 'tenantId', 'questionId', 'value', 'updatedAt'])
          && answerId == data.viewingId + '_' + data.tenantId + '_' + data.questionId
          && isText(data.questionId, 1, 64)
          && isText(data.value, 1, 500)
          && data.updatedAt == request.time;
      }

      // Only the tenant's own IDs: whether a competitor has answered is private too.
      allow get: if isSignedIn() && resource == null
        && answerId.matches('.+_' + request.auth.uid + '_.+');
      allow read: if isAuthorOrHost(resource.data.tenantId, resource.data.viewingId);
      allow create: if isValidAnswer(request.resource.data) && canEditAnswer(request.resource.data);
      allow update: if changesOnly(['value', 'updatedAt'])
        && isValidAnswer(request.resource.data)
        && canEditAnswer(resource.data);
      allow delete: if canEditAnswer(resource.data);
    }

    match /feedback/{feedbackId} {
      function isValidFeedback(data) {
        let viewing = getDocument('viewings', data.viewingId);
        return hasExactFields(data, ['viewingId', 'tenantId', 'propertyId', 'rating', 'note', 'updatedAt'])
          && feedbackId == data.viewingId + '_' + data.tenantId
          && isActiveViewingTenant(data.tenantId, viewing)
          && viewing.status == 'live'
          && data.propertyId == viewing.propertyId
          && isIntBetween(data.rating, 1, 5)
          && (data.note == null || isText(data.note, 1, 300))
          && data.updatedAt == request.time;
      }

      allow get: if isSignedIn() && resource == null && feedbackId.matches('.+_' + request.auth.uid);
      allow read: if isAuthorOrHost(resource.data.tenantId, resource.data.viewingId);
      allow create: if isValidFeedback(request.resource.data);
      allow update: if changesOnly(['rating', 'note', 'updatedAt'])
        && isValidFeedback(request.resource.data);
    }

    function isThreadMember(thread) {
      return isSignedIn() && request.auth.uid in thread.memberIds;
    }

    // openThread and the triggers in functions/src/messages write threads.
    match /threads/{threadId} {
      allow read: if isThreadMember(resource.data);
    }

    match /messages/{messageId} {
      function hasBlocked(blockerId, blockedId) {
        return exists(/databases/$(database)/documents/users/$(blockerId)/blocks/$(blockedId));
      }

      function acceptsMessages(thread) {
        return !thread.landlord.isDeleted
          && !thread.tenant.isDeleted
          && !hasBlocked(thread.landlordId, thread.tenantId)
          && !hasBlocked(thread.tenantId, thread.landlordId);
      }

      function isValidMessage(data) {
        let thread = getDocument('threads', data.threadId);
        return hasExactFields(data, ['threadId', 'senderId', 'body', 'createdAt'])
          && isText(data.body, 1, 2000)
          && data.createdAt == request.time
          && isActiveUser(data.senderId)
          && isThreadMember(thread)
          && acceptsMessages(thread);
      }

      allow read: if isThreadMember(getDocument('threads', resource.data.threadId));
      allow create: if isValidMessage(request.resource.data);
    }

    match /users/{userId}/readMarkers/{threadId} {
      allow read: if isUser(userId);
      allow create, update: if isActiveUser(userId)
        && isThreadMember(getDocument('threads', threadId))
        && hasExactFields(request.resource.data, ['readAt'])
        && request.resource.data.readAt is timestamp;
    }

    match /users/{userId}/blocks/{blockedId} {
      allow read: if isUser(userId);
      allow create, update: if isActiveUser(userId)
        && blockedId != userId
        && hasExactFields(request.resource.data, ['createdAt'])
        && request.resource.data.createdAt == request.time;
      allow delete: if isActiveUser(userId);
    }

    // Only functions write reports.
    match /reports/{reportId} {
      allow read: if isUser(resource.data.tenantId) || isUser(resource.data.hostId);
    }
  }
}

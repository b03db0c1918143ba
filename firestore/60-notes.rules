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

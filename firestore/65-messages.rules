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

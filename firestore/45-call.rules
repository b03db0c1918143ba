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

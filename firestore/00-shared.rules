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

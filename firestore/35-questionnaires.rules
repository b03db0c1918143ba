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

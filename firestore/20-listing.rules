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

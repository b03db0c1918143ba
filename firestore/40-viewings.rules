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

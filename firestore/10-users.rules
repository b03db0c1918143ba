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

// Only functions write reports.
match /reports/{reportId} {
  allow read: if isUser(resource.data.tenantId) || isUser(resource.data.hostId);
}

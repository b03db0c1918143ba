/** Whether the user `blockerId` has blocked the user `blockedId`. */
export async function hasBlocked(context, { blockerId, blockedId }) {
  const snapshot = await context.firestore.doc(`users/${blockerId}/blocks/${blockedId}`).get();
  return snapshot.exists;
}

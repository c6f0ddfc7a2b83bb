/** Whether either user has blocked the other. */
export async function hasBlockBetween(
  { firestore, reader = firestore },
  firstUserId,
  secondUserId,
) {
  const blocks = await reader.getAll(
    firestore.doc(`users/${firstUserId}/userBlocks/${secondUserId}`),
    firestore.doc(`users/${secondUserId}/userBlocks/${firstUserId}`),
  );
  return blocks.some(({ exists }) => exists);
}

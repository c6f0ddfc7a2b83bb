/** Stores the device's push token. A failed registration leaves the token empty. */
export async function registerPushToken({ pushGateway, database }, userId) {
  const pushToken = await pushGateway.register().catch(() => null);
  await database.setDocument(`users/${userId}/private/push`, { pushToken });
}

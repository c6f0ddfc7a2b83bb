import { createPushGateway } from '../../services/pushGateway';
import { groupNotifications } from './notificationKinds';
import { registerPushToken } from './registerPushToken';

test.each([
  ['a successful registration stores its token', async () => 'token', 'token'],
  ['a failed registration leaves the token empty', () => Promise.reject(new Error('denied')), null],
])('%s', async (_name, register, pushToken) => {
  const database = { setDocument: jest.fn() };
  await registerPushToken({ pushGateway: { register }, database }, 'ana');
  expect(database.setDocument).toHaveBeenCalledWith('users/ana/private/push', { pushToken });
});

test('the gateway delivers only notifications that arrive while it listens', () => {
  const stopListener = jest.fn();
  const database = { listenToQuery: jest.fn(() => stopListener) };
  const auth = { subscribe: jest.fn() };
  const handler = jest.fn();
  createPushGateway({ auth, database }).onMessage(handler);
  const [[setUser]] = auth.subscribe.mock.calls;
  setUser({ userId: 'ana' });
  const [[, { onData }]] = database.listenToQuery.mock.calls;
  for (const times of [[2], [3, 2], [3, 2], [2, 1]])
    onData(times.map((createdAt) => ({ createdAt })));
  setUser(null);

  expect(handler.mock.calls).toEqual([[{ createdAt: 3 }]]);
  expect(stopListener).toHaveBeenCalledTimes(1);
});

test('joins of one trip share a row, and an unknown kind is left out', () => {
  const notifications = ['tripJoin', 'tripPoll', 'tripJoin', 'tripPoll', 'unknown'].map(
    (kind, id) => ({ id, kind, target: { tripId: 'trip' } }),
  );
  const idGroups = groupNotifications(notifications).map((group) => group.map(({ id }) => id));
  expect(idGroups).toEqual([[0, 2], [1], [3]]);
});

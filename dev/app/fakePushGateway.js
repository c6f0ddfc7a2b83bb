/** Adds a token and test messages to `gateway`, whose own messages still arrive. */
export function createFakePushGateway(gateway) {
  const handlers = new Set();
  return {
    register: async () => 'fake-push-token',
    onMessage(handler) {
      handlers.add(handler);
      const unsubscribe = gateway.onMessage(handler);
      return () => {
        handlers.delete(handler);
        unsubscribe();
      };
    },
    emitTestMessage(actorId) {
      const message = {
        kind: 'tripPoll',
        actorId,
        subject: 'Lisbon for Leo’s 30th',
        target: { tripId: 'demo-lisbon' },
      };
      handlers.forEach((handler) => handler(message));
    },
  };
}

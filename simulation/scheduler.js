import { setImmediate as drainMicrotasks } from 'node:timers/promises';

/** Returns a seeded generator (a 32-bit linear congruential one) with sampling helpers. */
export function createRandom(seed) {
  let state = Math.imul(seed, 0x9e3779b1);
  const getFraction = () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
  const getInteger = (min, max) => min + Math.floor(getFraction() * (max - min + 1));
  return {
    getInteger,
    getBoolean: (probability) => getFraction() < probability,
    pickElement: (elements) => elements[getInteger(0, elements.length - 1)],
  };
}

/** Virtual time. Events run in order, and promises settle between them, so a seed replays exactly. */
export function createScheduler(startTime) {
  const events = [];
  let now = startTime;

  function setTimer(callback, delayMs) {
    const event = { time: now + delayMs, callback };
    events.splice(events.findLastIndex(({ time }) => time <= event.time) + 1, 0, event);
    return () => (event.callback = null);
  }

  return {
    getNow: () => now,
    setTimer,
    waitForDelay: (delayMs) => new Promise((resolve) => setTimer(resolve, delayMs)),
    async advanceTime(durationMs) {
      const endTime = now + durationMs;
      await drainMicrotasks();
      while (events[0]?.time <= endTime) {
        const { time, callback } = events.shift();
        if (!callback) continue;
        now = time;
        callback();
        await drainMicrotasks();
      }
      now = endTime;
    },
  };
}

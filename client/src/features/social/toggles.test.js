import { changeToggle, getToggleValue } from './toggles';

function createTestToggle() {
  let toggle;
  const requests = [];
  const access = {
    getToggle: () => toggle,
    setToggle: (nextToggle) => (toggle = nextToggle),
    sendValue: (value) =>
      new Promise((resolve, reject) => requests.push({ value, resolve, reject })),
  };
  return {
    requests,
    setValue: (value) => changeToggle(access, value),
    getValue: (loadedAt = 0) => getToggleValue(toggle, { loadedValue: false, loadedAt }),
  };
}

test('rapid taps show at once and send only the first and the last value', async () => {
  const { requests, setValue, getValue } = createTestToggle();
  const settlement = setValue(true);
  for (const value of [false, true, false]) {
    setValue(value);
    expect(getValue()).toBe(value);
  }
  await requests[0].resolve();
  requests[1].resolve();
  await settlement;
  expect(requests.map(({ value }) => value)).toEqual([true, false]);
  expect(getValue()).toBe(false);
});

test('a failure restores the last value that the server confirmed', async () => {
  const { requests, setValue, getValue } = createTestToggle();
  const settlement = setValue(true);
  setValue(false);
  await requests[0].resolve();
  requests[1].reject(new Error('unreachable'));
  await expect(settlement).rejects.toThrow('unreachable');
  expect(getValue()).toBe(true);
});

test('the outcome outlives an earlier load and yields to a later one', async () => {
  const { requests, setValue, getValue } = createTestToggle();
  const startedAt = Date.now();
  const settlement = setValue('following');
  expect(getValue(Infinity)).toBe('following');
  requests[0].resolve('requested');
  await settlement;
  expect(getValue(startedAt)).toBe('requested');
  expect(getValue(Date.now() + 1)).toBe(false);
});

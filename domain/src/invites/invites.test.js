import { inviteCodeSchema } from './index.js';

test.each([
  ' abcd-2345 ',
  '“ABCD2345”.',
  'ＡＢＣＤ２３４５',
  '\u202aABCD 2345\u202c',
  'Join us: https://example.com/openLink/join/ABCD2345.',
])('%j is the code ABCD2345', (text) => {
  expect(inviteCodeSchema.parse(text)).toBe('ABCD2345');
});

test.each([
  ['ABCD234', /8 letters and digits/],
  ['ABCD234O', /never 0, 1, I or O/],
])('%j is refused with its cause', (text, expectedMessage) => {
  expect(() => inviteCodeSchema.parse(text)).toThrow(expectedMessage);
});

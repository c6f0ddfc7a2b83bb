import {
  getHandleKey,
  handleSchema,
  newProfileSchema,
  signInSchema,
  signUpSchema,
} from './index.js';

function getFirstMessage(schema, input) {
  return schema.safeParse(input).error?.issues[0].message;
}

test('a handle typed with @ and spaces equals the clean one', () => {
  expect(handleSchema.parse(' @Ana_1 ')).toBe('Ana_1');
  expect(getHandleKey(' @Ana_1 ')).toBe('ana_1');
});

test.each([
  ['ab', '3 to 20'],
  ['a'.repeat(21), '3 to 20'],
  ['ana silva', 'letters'],
  ['joão', 'letters'],
  ['a/b/c', 'letters'],
  ['__ana__', 'two underscores'],
])('the handle %j is refused with its cause', (handle, expectedText) => {
  expect(getFirstMessage(handleSchema, handle)).toContain(expectedText);
});

test('an e-mail address is normalized and a password is not', () => {
  expect(signInSchema.parse({ email: ' Ana@Example.COM ', password: ' Secret ' })).toEqual({
    email: 'ana@example.com',
    password: ' Secret ',
  });
});

test('a short password and a blank name are refused with their cause', () => {
  expect(
    getFirstMessage(signUpSchema, { email: 'ana@example.com', password: '1234567' }),
  ).toContain('at least 8');
  expect(getFirstMessage(newProfileSchema, { displayName: '  ', handle: 'ana' })).toBe(
    'Enter your name.',
  );
});

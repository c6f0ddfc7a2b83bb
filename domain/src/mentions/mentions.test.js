import { splitLinks } from '../textLinks/index.js';
import { commentTextSchema, decodeMentions, encodeMentions, getMentionQuery } from './index.js';

const USER_ID = 'u'.repeat(28);
const PEOPLE = [{ userId: USER_ID, handle: 'Ana' }];

test.each([
  ['@ana, hi', `<@${USER_ID}>, hi`],
  ['ask (@ANA)', `ask (<@${USER_ID}>)`],
  ['😍@ana cc:@ana', `😍<@${USER_ID}> cc:<@${USER_ID}>`],
  ['@anabel @ben', '@anabel @ben'],
  ['me@ana.com example.com/@ana', 'me@ana.com example.com/@ana'],
])('%j is stored as %j', (typedText, expectedText) => {
  expect(encodeMentions(typedText, PEOPLE)).toBe(expectedText);
});

test('a stored mention shows the current handle', () => {
  expect(decodeMentions(encodeMentions('Hi @ana', PEOPLE), () => 'ana_2')).toBe('Hi @ana_2');
});

test('encoding keeps a comment at the limits valid', () => {
  const typedText = '@ana '.repeat(20).padEnd(1000, 'x');
  const isValid = (text) => commentTextSchema.safeParse(text).success;
  expect([typedText, encodeMentions(typedText, PEOPLE)].map(isValid)).toEqual([true, true]);
  expect([`${typedText}x`, '@ana '.repeat(21), ' '].map(isValid)).toEqual([false, false, false]);
});

test.each([
  ['Hi @', ''],
  ['Hi @Tomá', 'Tomá'],
  ['Hi @ana ', null],
  ['me@an', null],
])('the mention query of %j is %j', (text, expectedQuery) => {
  expect(getMentionQuery(text)).toBe(expectedQuery);
});

test('only http and https addresses become links, and no text is lost', () => {
  const text = 'See Example.com/a?b=1,\nhttp://a.org. javascript:alert(1) ftp://a.org me@a.org 😀';
  const segments = splitLinks(text);
  expect(segments.flatMap(({ url }) => url ?? [])).toEqual([
    'https://Example.com/a?b=1',
    'http://a.org',
  ]);
  expect(segments.map((segment) => segment.text).join('')).toBe(text);
});

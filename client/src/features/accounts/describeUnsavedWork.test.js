import { describeUnsavedWork } from './describeUnsavedWork';

test.each([
  [{ 'commentDraft:post:a:new:': 'Lovely' }, '1 comment'],
  [{ 'commentDraft:post:a:new:': ' ', 'commentDraft:post:b:new:': null, templates: [] }, ''],
  [{ 'packingDraft:trip': 'Tent', 'draft:journal:trip:new': {} }, '2 drafts'],
  [
    { 'commentDraft:trip:a': 'Hi', 'draft:template:a': {}, 'upload:a': { key: 'a' } },
    '1 photo, 1 draft and 1 comment',
  ],
])('the device values %j are described as "%s"', (deviceValues, expectedText) => {
  expect(describeUnsavedWork({ sync: { queues: {} }, deviceValues })).toBe(expectedText);
});

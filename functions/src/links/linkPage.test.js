import { renderLinkPage } from './linkPage.js';

test('an invite link opens the app, and the web build where there is one', () => {
  const { status, html } = renderLinkPage('/join/ABCD2345', 'https://app.example.com');
  expect(status).toBe(200);
  expect(html).toContain('href="roamfold://join/ABCD2345"');
  expect(html).toContain('href="https://app.example.com/join/ABCD2345"');
  expect(renderLinkPage('/join/ABCD2345').html).not.toContain('browser');
});

test.each(['/join/ABCD', '/join/ABCD2345"><b>', '//example.org/join/ABCD2345'])(
  '%s is not found and not echoed',
  (path) => {
    const { status, html } = renderLinkPage(path, 'https://app.example.com');
    expect(status).toBe(404);
    expect(html).not.toContain('ABCD');
  },
);

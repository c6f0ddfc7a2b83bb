/** Clicks the button of `scope` (a page or locator) whose accessible name is exactly `name`. */
export function clickButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

/** Clicks the button whose accessible name contains the string `name` or matches the pattern. */
export function clickButtonMatching(scope, name) {
  return scope.getByRole('button', { name }).click();
}

export async function openTripMenuEntry(page, entryName) {
  await clickButton(page, 'Trip menu');
  await clickButton(page, entryName);
}

export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true });
}

export function getTextbox(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}

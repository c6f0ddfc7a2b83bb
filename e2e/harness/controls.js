/** Clicks the button of `scope` (a page or locator) whose accessible name is exactly `name`. */
export function clickButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

export function getTextbox(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}

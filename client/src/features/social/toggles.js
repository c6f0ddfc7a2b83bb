/** A toggle overrides the loaded value until a load that started after it settled. */
export function getToggleValue(toggle, { loadedValue, loadedAt }) {
  return toggle && (toggle.isPending || toggle.settledAt >= loadedAt) ? toggle.value : loadedValue;
}

/**
 * Shows `value` at once, and keeps one request in flight until the server has the latest value.
 * `sendValue(value)` may resolve to a different outcome. A failure restores the last confirmed value.
 */
export async function changeToggle({ getToggle, setToggle, sendValue }, value) {
  let confirmedToggle = getToggle() ?? null;
  setToggle({ value, isPending: true });
  if (confirmedToggle?.isPending) return;
  try {
    let sentValue;
    while (sentValue !== getToggle().value) {
      sentValue = getToggle().value;
      const outcome = await sendValue(sentValue);
      confirmedToggle = { value: outcome ?? sentValue, settledAt: Date.now() };
    }
  } finally {
    setToggle(confirmedToggle);
  }
}

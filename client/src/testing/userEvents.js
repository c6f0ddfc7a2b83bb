import { act, fireEvent, screen } from '@testing-library/react-native';

/** Forms validate asynchronously, so the event's promises are flushed too. */
async function fireAndFlush(elementPromise, ...event) {
  const element = await elementPromise;
  await act(async () => {
    fireEvent(element, ...event);
  });
}

export const pressButton = (name) => fireAndFlush(screen.findByRole('button', { name }), 'press');
export const pressLabel = (label) => fireAndFlush(screen.findByLabelText(label), 'press');
export const pressText = (text) => fireAndFlush(screen.findByText(text), 'press');
export const typeText = (label, text) =>
  fireAndFlush(screen.findByLabelText(label), 'changeText', text);

import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../testing/renderScreen';
import { DiscussionScreen } from '../discussion/DiscussionScreen';
import { IdeasScreen } from '../ideas/IdeasScreen';
import { InviteCodeCard } from '../invites/InviteCodeCard';
import { PollsScreen } from './PollsScreen';

/** Forms validate asynchronously, so the event's promises are flushed too. */
async function fireLabelEvent(label, ...event) {
  const element = await screen.findByLabelText(label);
  await act(async () => {
    fireEvent(element, ...event);
  });
}

const pressLabel = (label) => fireLabelEvent(label, 'press');
const typeText = (label, text) => fireLabelEvent(label, 'changeText', text);

test('a poll is started, voted on and closed, and its winner is added', async () => {
  await renderScreen(PollsScreen, { trip: {} });
  await pressLabel('New poll');
  await typeText('Question', 'Dinner?');
  await typeText('Option 1', 'Fish');
  await typeText('Option 2', 'x'.repeat(81));
  await pressLabel('Add an option');
  await pressLabel('Start poll');
  expect(await screen.findByText('An option can have up to 80 characters.')).toBeOnTheScreen();
  await typeText('Option 2', 'Curry');
  for (const label of [
    'Day 2',
    'Start poll',
    'Curry, 0 votes',
    'Close poll',
    'Add “Curry” to Day 2',
  ])
    await pressLabel(label);
  expect(await screen.findByText('Curry: added to Day 2')).toBeOnTheScreen();
});

test('a comment with a link is sent and edited', async () => {
  await renderScreen(DiscussionScreen, { trip: {} });
  await typeText('Comment', 'See example.com');
  await pressLabel('Send');
  expect(await screen.findByRole('link', { name: 'example.com' })).toBeOnTheScreen();
  await pressLabel('Comment options');
  fireEvent.press(await screen.findByText('Edit'));
  await typeText('Comment', 'Never mind');
  await pressLabel('Save');
  expect(await screen.findByText('Never mind')).toBeOnTheScreen();
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('');
});

test('an idea is given a day', async () => {
  const args = { id: 'sail', dayId: 'ideas', fields: { title: 'Sail' } };
  await renderScreen(IdeasScreen, { trip: {}, mutations: [{ name: 'createItineraryItem', args }] });
  await pressLabel('Sail');
  await pressLabel('Plan it');
  fireEvent.press(await screen.findByText(/^Day 2/));
  expect(await screen.findByText('No ideas yet')).toBeOnTheScreen();
});

test('the invite link is drawn as a QR code', async () => {
  await renderScreen(() => <InviteCodeCard trip={{ title: 'Lisbon', inviteCode: 'ABCD2345' }} />);
  await pressLabel('QR code');
  expect(await screen.findByLabelText('QR code of the invite link')).toBeOnTheScreen();
});

import { createTestTrip } from '../testing/index.js';
import { createTripArguments, newTripFormSchema, previewDateChange } from './index.js';

const FORM_VALUES = {
  destination: { name: 'Grandma’s farm' },
  title: '',
  type: 'solo',
  startDate: '2027-03-01',
  endDate: '2027-04-29',
  styleTags: [],
};

test('a free-text destination makes a 60-day trip in the default zone', () => {
  const tripArguments = createTripArguments(newTripFormSchema.parse(FORM_VALUES), 'Asia/Tokyo');
  expect(createTestTrip(tripArguments).getTrip()).toMatchObject({
    title: 'Trip to Grandma’s farm',
    endDate: '2027-04-29',
    timezone: 'Asia/Tokyo',
    lat: null,
  });
});

test.each([
  [{ endDate: '2027-04-30' }, 'A trip can last up to 60 days.'],
  [{ endDate: '2027-02-28' }, 'The end date can’t be before the start date.'],
  [{ startDate: '' }, 'Choose a date.'],
  [{ destination: null }, 'Choose a destination.'],
  [{ title: 'x'.repeat(81) }, 'A title can have up to 80 characters.'],
])('%j is refused on its own field', (changes, message) => {
  const { error } = newTripFormSchema.safeParse({ ...FORM_VALUES, ...changes });
  expect(error.issues).toMatchObject([{ path: Object.keys(changes), message }]);
});

test.each([
  ['2027-06-01', '2027-06-03', false, [false, 0, 2]],
  ['2027-07-01', '2027-07-03', false, [false, 0, 2]],
  ['2027-05-31', '2027-06-05', true, [true, 0, 0]],
  ['2027-06-03', '2027-06-04', true, [true, 2, 1]],
  ['2027-06-03', '2027-06-04', false, [true, 0, 3]],
])(
  '1–5 June with an item a day changes to %s – %s, keeping dates: %s',
  (
    startDate,
    endDate,
    shouldKeepItemDates,
    [canKeepItemDates, leadingItemCount, trailingItemCount],
  ) => {
    const { getTrip, listDays, runMutation } = createTestTrip();
    for (const dayId of getTrip().dayIds) {
      runMutation('createItineraryItem', { id: `item-${dayId}`, dayId, fields: { title: dayId } });
    }
    expect(
      previewDateChange(getTrip(), listDays(), { startDate, endDate, shouldKeepItemDates }),
    ).toMatchObject({ canKeepItemDates, leadingItemCount, trailingItemCount });
  },
);

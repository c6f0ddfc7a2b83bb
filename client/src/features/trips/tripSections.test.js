import { getDayCount } from '@roamfold/domain/time';
import { createInitialSchedule } from '@roamfold/domain/trips';
import { describeTripProgress, groupTripsByStatus } from './tripSections';

const NOW = new Date('2027-06-05T22:30Z');

function createTrip(startDate, endDate = startDate) {
  const leg = { timezone: 'Europe/Lisbon', dayCount: getDayCount(startDate, endDate) };
  return { id: startDate, ...createInitialSchedule(startDate, [leg]) };
}

test('trips are grouped by status, nearest first, with their progress', () => {
  const trips = [
    createTrip('2027-06-15'),
    createTrip('2025-01-01'),
    createTrip('2027-06-01', '2027-06-05'),
    createTrip('2026-01-01'),
    createTrip('2027-06-06'),
  ];
  const entries = groupTripsByStatus(trips, NOW).flatMap(({ title, data }) =>
    data.map((trip) => [title, trip.startDate, describeTripProgress(trip, NOW)]),
  );
  expect(entries).toEqual([
    ['Ongoing', '2027-06-01', 'Day 5 of 5'],
    ['Upcoming', '2027-06-06', 'Tomorrow'],
    ['Upcoming', '2027-06-15', 'In 10 days'],
    ['Past · 2026', '2026-01-01', null],
    ['Past · 2025', '2025-01-01', null],
  ]);
});

test('a trip becomes past at midnight in its own zone', () => {
  const sections = groupTripsByStatus([createTrip('2027-06-05')], new Date('2027-06-05T23:00Z'));
  expect(sections.map(({ title }) => title)).toEqual(['Past · 2027']);
});

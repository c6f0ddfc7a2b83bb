import { formatDistance, hasPosition } from '@roamfold/domain/geo';
import { getJourneyTotals } from '@roamfold/domain/journeys';
import { Card } from '../../../components/Card';
import { Stack } from '../../../components/Stack';
import { createCountStat, StatRow } from '../../../components/StatRow';
import { RouteMap } from '../../journeys/components/RouteMap';

export function RouteSection({ post: { dayCount }, section: { legs, itemCount } }) {
  const { countryCodes, distanceKm } = getJourneyTotals(legs);
  const stats = [
    dayCount > 0 && createCountStat(dayCount, 'day'),
    itemCount > 0 && createCountStat(itemCount, 'item'),
    countryCodes.length > 0 && createCountStat(countryCodes.length, 'country', 'countries'),
    distanceKm > 0 && { value: formatDistance(distanceKm), label: 'route' },
  ];
  return (
    <Stack gap="md">
      {legs.some(hasPosition) && <RouteMap legs={legs} />}
      <Card>
        <StatRow stats={stats.filter(Boolean)} />
      </Card>
    </Stack>
  );
}

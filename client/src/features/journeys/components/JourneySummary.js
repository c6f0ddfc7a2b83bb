import { formatDistance } from '@roamfold/domain/geo';
import { getJourneyTotals } from '@roamfold/domain/journeys';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { Stack } from '../../../components/Stack';
import { createCountStat, StatRow } from '../../../components/StatRow';
import { Text } from '../../../components/Text';
import { describeProgress } from '../journeyTexts';

export function JourneySummary({ legs, progress }) {
  const { countryCodes, distanceKm } = getJourneyTotals(legs);
  const { dayCount, dayNumber } = progress;
  return (
    <Card>
      <Stack gap="md">
        <Text variant="section">{describeProgress(progress) ?? 'Journey complete'}</Text>
        {dayNumber !== null && (
          <ProgressBar label="Days travelled" value={dayNumber} max={dayCount} />
        )}
        <StatRow
          stats={[
            createCountStat(dayCount, 'day'),
            createCountStat(countryCodes.length, 'country', 'countries'),
            { value: formatDistance(distanceKm), label: 'between stops' },
          ]}
        />
      </Stack>
    </Card>
  );
}

import { formatDistance } from '@roamfold/domain/geo';
import { listEntryPhotos } from '@roamfold/domain/journalViews';
import { buildRecap } from '@roamfold/domain/memories';
import { formatDateRange } from '@roamfold/domain/time';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { TripMap } from '../../../components/map/TripMap';
import { Photo } from '../../../components/media/Photo';
import { PhotoViewer } from '../../../components/media/PhotoViewer';
import { Row, Stack } from '../../../components/Stack';
import { createCountStat, StatRow } from '../../../components/StatRow';
import { Text } from '../../../components/Text';
import { spacing } from '../../../styles/tokens';
import { formatEntryCaption } from '../../journal/journalTexts';
import { useJourneyDays } from '../../tripMap/hooks/useJourneyDays';
import { listJournalStops } from '../../tripMap/mapStops';

const MAX_PLACE_COUNT = 12;

function listPhotos(entries) {
  return entries.flatMap((entry) =>
    listEntryPhotos(entry).map((photo) => ({ ...photo, caption: formatEntryCaption(entry) })),
  );
}

function RouteCard({ recap: { route, placeNames }, rows, onPress }) {
  const stops = useMemo(() => listJournalStops(rows), [rows]);
  const hiddenCount = placeNames.length - MAX_PLACE_COUNT;
  return (
    <Card isPadded={false} onPress={() => onPress(stops.length > 0 ? 'journal' : 'plan')}>
      <TripMap
        label="Open the route on the map"
        isInteractive={false}
        markers={stops.length > 0 ? stops : route.map(({ lat, lng }, id) => ({ id, lat, lng }))}
        routes={[route]}
        focusPlaces={route}
        minSpanKm={route.length > 1 ? 4 : 120}
        style={styles.picture}
      />
      <Row gap="xs" style={[styles.body, styles.places]}>
        {placeNames.slice(0, MAX_PLACE_COUNT).map((name) => (
          <Badge key={name} tone="teal" label={name} />
        ))}
        {hiddenCount > 0 && <Badge label={`${hiddenCount} more`} />}
      </Row>
    </Card>
  );
}

/** The head of a recap: the cover, the totals and the route of the whole `journal`. */
export function RecapSummary({ journal: { journey, parts, rows }, onOpenMap }) {
  const days = useJourneyDays(parts);
  const entries = useMemo(() => rows.map(({ entry }) => entry).reverse(), [rows]);
  const recap = useMemo(() => buildRecap(days, entries), [days, entries]);
  const [viewedPhotos, setViewedPhotos] = useState(null);
  const coverKey =
    parts.find((part) => part.coverKey)?.coverKey ??
    entries.find(({ photoKeys }) => photoKeys.length > 0)?.photoKeys[0];
  const stats = [
    createCountStat(recap.dayCount, 'day'),
    recap.distanceKm > 0 && { value: formatDistance(recap.distanceKm), label: 'travelled' },
    createCountStat(recap.placeNames.length, 'place'),
    createCountStat(recap.photoCount, 'photo'),
  ];

  return (
    <Stack gap="md" style={styles.summary}>
      <Card isPadded={false}>
        {coverKey && <Photo mediaKey={coverKey} style={styles.picture} />}
        <Stack testID="recap-totals" style={styles.body}>
          <View>
            <Text role="heading" aria-level={2} variant="page">
              {journey.title}
            </Text>
            <Text color="textMuted">{formatDateRange(journey.startDate, journey.endDate)}</Text>
          </View>
          <StatRow stats={stats.filter(Boolean)} />
          {recap.photoCount > 0 && (
            <Button
              icon="images-outline"
              label="See all photos"
              onPress={() => setViewedPhotos(listPhotos(entries))}
            />
          )}
        </Stack>
      </Card>
      <RouteCard recap={recap} rows={rows} onPress={onOpenMap} />
      {viewedPhotos && (
        <PhotoViewer photos={viewedPhotos} initialIndex={0} onClose={() => setViewedPhotos(null)} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  summary: { padding: spacing.lg, paddingBottom: 0 },
  picture: { aspectRatio: 1.5 },
  body: { padding: spacing.lg },
  places: { flexWrap: 'wrap' },
});

import { convertStopsToSchedule, listDatedLegs, resizeStop } from '@roamfold/domain/journeys';
import { formatCount } from '@roamfold/domain/text';
import { formatDateRange, isCalendarDate } from '@roamfold/domain/time';
import { convertPlaceToLeg } from '@roamfold/domain/tripForms';
import { MAX_TRIP_DAY_COUNT } from '@roamfold/domain/trips';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { PlaceSearchSheet } from '../../../components/places/PlaceSearchSheet';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { getDeviceTimezone } from '../../../services/deviceTimezone';
import { createId } from '../../../services/ids';
import { RouteMap } from './RouteMap';
import { StopRow } from './StopRow';
import { StopSheet } from './StopSheet';

const DEFAULT_DAY_COUNT = 3;

/**
 * Edits a list of stops. `savedStops` and `dayDocuments` are those of the trip being replanned, and
 * its `fullPartGuide` replaces "Add a stop" once no day is free.
 */
export function RouteInput({
  value: stops,
  onChange,
  startDate,
  savedStops = [],
  dayDocuments,
  fullPartGuide,
}) {
  const [isSearching, setIsSearching] = useState(false);
  const [selectedStopId, setSelectedStopId] = useState(null);
  const schedule = convertStopsToSchedule({ startDate, stops });
  const datedLegs = isCalendarDate(startDate) ? listDatedLegs(schedule) : [];
  const freeDayCount = MAX_TRIP_DAY_COUNT - schedule.dayIds.length;
  const isGuideShown = freeDayCount <= 0 && Boolean(fullPartGuide);
  const selectedIndex = stops.findIndex(({ id }) => id === selectedStopId);

  function appendStop(place) {
    const timezone = stops.at(-1)?.timezone ?? getDeviceTimezone();
    const { dayCount, ...leg } = convertPlaceToLeg(
      place,
      Math.min(DEFAULT_DAY_COUNT, freeDayCount),
      timezone,
    );
    const dayIds = Array.from({ length: dayCount }, createId);
    onChange([...stops, { ...leg, id: createId(), dayIds }]);
  }

  function changeDayCount(stop, dayCount) {
    const savedDayIds = savedStops.find(({ id }) => id === stop.id)?.dayIds;
    const resizedStop = resizeStop(stop, dayCount, { savedDayIds, createDayId: createId });
    onChange(stops.map((other) => (other === stop ? resizedStop : other)));
  }

  return (
    <Stack gap="md">
      {stops.length > 0 && <RouteMap legs={stops} />}
      <View>
        {stops.map((stop, index) => (
          <StopRow
            key={stop.id}
            stop={stop}
            number={index + 1}
            previousStop={stops[index - 1]}
            datedLeg={datedLegs[index]}
            maxDayCount={stop.dayIds.length + freeDayCount}
            onDayCountChange={(dayCount) => changeDayCount(stop, dayCount)}
            onSelect={() => setSelectedStopId(stop.id)}
          />
        ))}
      </View>
      {!isGuideShown && (
        <Button
          variant="secondary"
          icon="add"
          label="Add a stop"
          isDisabled={freeDayCount <= 0}
          onPress={() => setIsSearching(true)}
        />
      )}
      {stops.length > 0 && (
        <Text testID="route-total" color="textMuted" align="center">
          {formatCount(schedule.dayIds.length, 'day')}
          {datedLegs.length > 0 && `, ${formatDateRange(startDate, datedLegs.at(-1).endDate)}`}
          {freeDayCount <= 0 &&
            !isGuideShown &&
            '\nThat’s the most for one part. Save it, then continue the journey from its overview.'}
        </Text>
      )}
      {isGuideShown && fullPartGuide}
      {isSearching && (
        <PlaceSearchSheet
          title="Add a stop"
          onSelect={appendStop}
          onClose={() => setIsSearching(false)}
        />
      )}
      {selectedIndex >= 0 && (
        <StopSheet
          stops={stops}
          stopIndex={selectedIndex}
          startDate={datedLegs[selectedIndex]?.startDate}
          dayDocuments={dayDocuments}
          canAddDay={freeDayCount > 0}
          onChange={onChange}
          onClose={() => setSelectedStopId(null)}
        />
      )}
    </Stack>
  );
}

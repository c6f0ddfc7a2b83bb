import { findLegOnDate, getBookingEnds, resolveFormSchedule } from '@roamfold/domain/bookings';
import { joinDetails } from '@roamfold/domain/text';
import { formatLocalDateTime } from '@roamfold/domain/time';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { DateField, TimeField } from '../../../components/form/fields';
import { Icon } from '../../../components/Icon';
import { PlaceField } from '../../../components/places/PlaceField';
import { PlaceSearchSheet } from '../../../components/places/PlaceSearchSheet';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { sizes, spacing } from '../../../styles/tokens';
import { formatBookingDuration, formatDayOffset, formatEndTimezone } from '../bookingTexts';

// `endName` is "start" or "end", the prefix of the form's Place, Date, Time and Timezone values.

function useFormSchedule({ form, trip, type }) {
  return resolveFormSchedule(type, trip, useWatch({ control: form.control }));
}

function setTimezone(form, endName, place) {
  form.setValue(`${endName}Timezone`, place?.timezone ?? null, { shouldDirty: true });
}

/** Choosing a place also sets the time zone of that end. */
export function EndPlaceField({ form, trip, type, endName, ...fieldProps }) {
  const startDate = useWatch({ control: form.control, name: 'startDate' });
  const isFlight = type === 'flight';
  return (
    <PlaceField
      control={form.control}
      name={`${endName}Place`}
      isAirportOnly={isFlight}
      near={isFlight ? undefined : findLegOnDate(trip, startDate)}
      onChange={(place) => setTimezone(form, endName, place)}
      {...fieldProps}
    />
  );
}

function TimezoneButton({ form, label, endName, end }) {
  const [isSearching, setIsSearching] = useState(false);
  const text = formatEndTimezone(end);

  function openSearch() {
    Keyboard.dismiss();
    setIsSearching(true);
  }

  return (
    <>
      <Touchable
        label={`Change the zone of ${label}: ${text}`}
        onPress={openSearch}
        style={styles.timezone}
      >
        <Icon name="globe-outline" size={16} color="textMuted" />
        <Text variant="meta" color="textMuted" style={styles.timezoneText}>
          {text}
        </Text>
        <Text variant="label" color="teal">
          Change
        </Text>
      </Touchable>
      {isSearching && (
        <PlaceSearchSheet
          title="Use the local time of…"
          allowsFreeText={false}
          onSelect={(place) => setTimezone(form, endName, place)}
          onClose={() => setIsSearching(false)}
        />
      )}
    </>
  );
}

export function DateTimeFields({ label, endName, hasTimezone = false, ...formProps }) {
  const { form } = formProps;
  const ends = getBookingEnds(useFormSchedule(formProps));
  return (
    <View>
      <Row align="flex-start">
        <DateField
          control={form.control}
          name={`${endName}Date`}
          label={`${label} date`}
          initialDate={ends.start.date ?? formProps.trip.startDate}
          isClearable
          style={styles.date}
        />
        <TimeField
          control={form.control}
          name={`${endName}Time`}
          label={`${label} time`}
          style={styles.time}
        />
      </Row>
      {hasTimezone && (
        <TimezoneButton form={form} label={label} endName={endName} end={ends[endName]} />
      )}
    </View>
  );
}

/** Shows the end that will be saved, whose date is proposed when it was left empty. */
export function EndPreview({ verb, ...formProps }) {
  const schedule = useFormSchedule(formProps);
  const durationText = formatBookingDuration(schedule);
  if (!durationText) return null;
  const endText = `${verb} ${formatLocalDateTime(schedule.endAt)}`;
  const message = joinDetails(endText, durationText, formatDayOffset(schedule));
  return <Banner tone="teal" icon="time-outline" message={message} />;
}

const styles = StyleSheet.create({
  date: { flex: 4 },
  time: { flex: 3 },
  timezone: {
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  timezoneText: { flexShrink: 1 },
});

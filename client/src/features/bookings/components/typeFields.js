import { StyleSheet } from 'react-native';
import { ChoiceField, TextField } from '../../../components/form/fields';
import { Row } from '../../../components/Stack';
import { TRANSPORT_MODE_OPTIONS } from '../bookingTexts';
import { DateTimeFields, EndPlaceField, EndPreview } from './scheduleFields';

const CODE_INPUT_PROPS = { autoCapitalize: 'characters', autoCorrect: false };

function LinkField({ control, label = 'Link' }) {
  return (
    <TextField
      control={control}
      name="url"
      label={label}
      icon="link-outline"
      placeholder="Paste a web address"
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}

function ConfirmationFields({ control }) {
  return (
    <>
      <TextField
        control={control}
        name="confirmationCode"
        label="Confirmation code"
        hint="Only this trip’s members see it. It’s never published."
        {...CODE_INPUT_PROPS}
      />
      <LinkField control={control} />
    </>
  );
}

function RouteFields(formProps) {
  const { control } = formProps.form;
  const isFlight = formProps.type === 'flight';
  return (
    <>
      {!isFlight && (
        <ChoiceField
          control={control}
          name="transportMode"
          label="Travelling by"
          options={TRANSPORT_MODE_OPTIONS}
        />
      )}
      <EndPlaceField {...formProps} endName="start" label="From" />
      <EndPlaceField {...formProps} endName="end" label="To" />
      <DateTimeFields {...formProps} endName="start" label="Departure" hasTimezone />
      <DateTimeFields {...formProps} endName="end" label="Arrival" hasTimezone />
      <EndPreview {...formProps} verb="Arrives" />
      <Row align="flex-start">
        <TextField
          control={control}
          name="carrierOrVenue"
          label={isFlight ? 'Airline' : 'Operator'}
          autoCapitalize="words"
          style={styles.carrier}
        />
        <TextField
          control={control}
          name="serviceNumber"
          label={isFlight ? 'Flight number' : 'Number'}
          style={styles.number}
          {...CODE_INPUT_PROPS}
        />
      </Row>
      <ConfirmationFields control={control} />
      <TextField control={control} name="title" label="Title" placeholder="Named after the route" />
    </>
  );
}

function LodgingFields(formProps) {
  const { control } = formProps.form;
  return (
    <>
      <TextField control={control} name="title" label="Name" placeholder="Where are you staying?" />
      <EndPlaceField {...formProps} endName="start" label="Town or address" isClearable />
      <DateTimeFields {...formProps} endName="start" label="Check-in" hasTimezone />
      <DateTimeFields {...formProps} endName="end" label="Check-out" />
      <ConfirmationFields control={control} />
    </>
  );
}

function ReservationFields(formProps) {
  const { control } = formProps.form;
  return (
    <>
      <TextField control={control} name="title" label="Title" placeholder="What did you reserve?" />
      <TextField control={control} name="carrierOrVenue" label="Venue" autoCapitalize="words" />
      <EndPlaceField {...formProps} endName="start" label="Place" isClearable />
      <DateTimeFields {...formProps} endName="start" label="Start" hasTimezone />
      <DateTimeFields {...formProps} endName="end" label="End" />
      <EndPreview {...formProps} verb="Ends" />
      <ConfirmationFields control={control} />
    </>
  );
}

function MapFields(formProps) {
  const { control } = formProps.form;
  return (
    <>
      <EndPlaceField {...formProps} endName="start" label="Place" isClearable />
      <LinkField control={control} label="Map link" />
      <TextField control={control} name="title" label="Title" placeholder="Named after the place" />
    </>
  );
}

function LinkFields({ form: { control } }) {
  return (
    <>
      <LinkField control={control} />
      <TextField control={control} name="title" label="Title" placeholder="Named after the site" />
    </>
  );
}

/** Each component takes `{ form, trip, type }`. */
export const FIELDS_BY_TYPE = {
  flight: RouteFields,
  transport: RouteFields,
  lodging: LodgingFields,
  reservation: ReservationFields,
  map: MapFields,
  link: LinkFields,
};

const styles = StyleSheet.create({ carrier: { flex: 4 }, number: { flex: 3 } });

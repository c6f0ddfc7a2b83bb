import {
  bookingKind,
  createBookingFormSchema,
  getBookingFormValues,
} from '@roamfold/domain/bookings';
import { TextField } from '../../../components/form/fields';
import { FormSheet } from '../../../components/form/FormSheet';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { ParticipantsField } from '../../participants/components/ParticipantsField';
import { EditingPresence } from '../../presence/components/EditingPresence';
import { useTrip } from '../../tripData/hooks/useTrip';
import { useTripEditor } from '../../tripData/hooks/useTripEditor';
import { TYPE_TEXTS } from '../bookingTexts';
import { FIELDS_BY_TYPE } from './typeFields';

/** Edits `booking`, which must not change while the form is open, or adds a booking of `type`. */
export function BookingFormSheet({ tripId, type, booking, onClose }) {
  const trip = useTrip(tripId);
  const editor = useTripEditor(tripId);
  const form = useSchemaForm({
    schema: createBookingFormSchema(type, trip),
    defaultValues: getBookingFormValues(type, booking),
    hasErrorSummary: true,
    onSubmit(fields) {
      if (booking) editor.updateRecord(bookingKind, booking, fields);
      else editor.createRecord(bookingKind, fields);
      onClose();
    },
  });
  const TypeFields = FIELDS_BY_TYPE[type];

  return (
    <FormSheet
      form={form}
      title={`${booking ? 'Edit' : 'New'} ${TYPE_TEXTS[type].name.toLowerCase()}`}
      submitLabel="Save"
      onClose={onClose}
    >
      {booking && <EditingPresence tripId={tripId} recordId={booking.id} />}
      <TypeFields form={form} trip={trip} type={type} />
      <TextField control={form.control} name="note" label="Note" multiline />
      <ParticipantsField control={form.control} tripId={tripId} />
    </FormSheet>
  );
}

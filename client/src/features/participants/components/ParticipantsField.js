import { ChipGroup } from '../../../components/Chip';
import { ControlledField } from '../../../components/form/fields';
import { useMemberOptions } from '../../tripData/hooks/useMemberOptions';
import { useTrip } from '../../tripData/hooks/useTrip';

const EVERYONE = '';

function ParticipantsInput({ trip, label, value, onChange }) {
  const options = [{ value: EVERYONE, label: 'Everyone' }, ...useMemberOptions(trip)];

  function selectValues(values) {
    const isEveryoneAdded = values.at(-1) === EVERYONE;
    onChange(isEveryoneAdded ? [] : values.filter((userId) => trip.memberIds.includes(userId)));
  }

  return (
    <ChipGroup
      isMultiple
      label={label}
      options={options}
      value={value.length > 0 ? value : [EVERYONE]}
      onChange={selectValues}
    />
  );
}

/** Edits the form's `participantIds` array. A trip with one member has no such field. */
export function ParticipantsField({ control, tripId }) {
  const trip = useTrip(tripId);
  if (trip.memberIds.length < 2) return null;
  return (
    <ControlledField
      as={ParticipantsInput}
      control={control}
      name="participantIds"
      label="Who’s going"
      trip={trip}
    />
  );
}

import { useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/Button';
import { Field } from '../../../components/form/Field';
import { PlaceInput } from '../../../components/places/PlaceField';
import { PlaceSearchSheet } from '../../../components/places/PlaceSearchSheet';
import { Stack } from '../../../components/Stack';
import { getCurrentPosition } from '../../../services/location';
import { namePosition } from '../namePosition';

function describeLocationFailure({ reason }) {
  return reason === 'location-denied'
    ? 'Location access is off, so search for the place instead.'
    : 'We couldn’t tell where you are, so search for the place instead.';
}

/** Location permission is requested by the button only. Without a position, search opens. */
export function EntryPlaceField({ control, near }) {
  const { value, onChange } = useController({ control, name: 'place' }).field;
  const requestRef = useRef(null);
  const [isLocating, setIsLocating] = useState(false);
  const [locationError, setLocationError] = useState(null);

  async function addCurrentLocation() {
    Keyboard.dismiss();
    setIsLocating(true);
    const request = getCurrentPosition().then(namePosition);
    requestRef.current = request;
    const [{ value: place, reason: error }] = await Promise.allSettled([request]);
    if (requestRef.current !== request) return;
    setIsLocating(false);
    if (error) setLocationError(error);
    else onChange(place);
  }

  /** A late position must not replace a searched place, nor a late failure open a second search. */
  function cancelLocationRequest() {
    requestRef.current = null;
    setIsLocating(false);
  }

  return (
    <Field label="Place">
      <Stack gap="sm">
        <PlaceInput
          label="Place"
          value={value}
          onChange={onChange}
          onOpen={cancelLocationRequest}
          near={near}
          isClearable
        />
        {!value && (
          <Button
            isCompact
            variant="secondary"
            icon="locate-outline"
            label="Use my location"
            isLoading={isLocating}
            onPress={addCurrentLocation}
          />
        )}
      </Stack>
      {locationError && (
        <PlaceSearchSheet
          subtitle={describeLocationFailure(locationError)}
          near={near}
          onSelect={onChange}
          onClose={() => setLocationError(null)}
        />
      )}
    </Field>
  );
}

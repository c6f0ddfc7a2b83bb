import { TextField, TimeField } from '../../../components/form/fields';
import { PlaceField } from '../../../components/places/PlaceField';

/** An itinerary item's title, time, place and note. Places close to `near` are suggested first. */
export function ItemFields({ control, near, onSubmit }) {
  return (
    <>
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder="What’s the plan?"
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
      />
      <TimeField control={control} name="time" label="Time (optional)" placeholder="9:30 or 2 pm" />
      <PlaceField control={control} name="place" label="Place (optional)" near={near} isClearable />
      <TextField control={control} name="note" label="Note (optional)" multiline />
    </>
  );
}

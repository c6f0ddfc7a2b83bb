import { useWatch } from 'react-hook-form';
import { ControlledField, DateField } from '../../../components/form/fields';
import { RouteInput } from './RouteInput';

/** The fields of `routeFormSchema`. */
export function RouteFields({ control, dateHint, ...inputProps }) {
  const startDate = useWatch({ control, name: 'startDate' });
  return (
    <>
      <DateField control={control} name="startDate" label="Start date" hint={dateHint} />
      <ControlledField
        as={RouteInput}
        control={control}
        name="stops"
        label="Stops and days"
        startDate={startDate}
        {...inputProps}
      />
    </>
  );
}

import { ChoiceField } from '../../../components/form/fields';
import { useMemberOptions } from '../hooks/useMemberOptions';

export function AssigneeField({ control, trip }) {
  const options = [{ value: null, label: 'Anyone' }, ...useMemberOptions(trip)];
  return <ChoiceField control={control} name="assigneeId" label="Assigned to" options={options} />;
}

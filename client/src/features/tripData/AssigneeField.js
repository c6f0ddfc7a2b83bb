import { ChoiceField } from '../../components/form/fields';
import { useAccount } from '../../hooks/useAccount';
import { useTripMembers } from './useTripMembers';

export function AssigneeField({ control, trip }) {
  const { userId } = useAccount();
  const otherMembers = useTripMembers(trip).filter((member) => member.userId !== userId);
  const options = [
    { value: null, label: 'Anyone' },
    { value: userId, label: 'Me' },
    ...otherMembers.map((member) => ({ value: member.userId, label: member.name })),
  ];
  return <ChoiceField control={control} name="assigneeId" label="Assigned to" options={options} />;
}

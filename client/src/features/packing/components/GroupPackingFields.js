import { useWatch } from 'react-hook-form';
import { Field } from '../../../components/form/Field';
import { ChoiceField } from '../../../components/form/fields';
import { Text } from '../../../components/Text';
import { useAccount } from '../../../hooks/useAccount';
import { AssigneeField } from '../../tripData/components/AssigneeField';
import { useTripMembers } from '../../tripData/hooks/useTripMembers';

const SCOPE_OPTIONS = [
  { value: 'shared', label: 'One of us', hint: 'One is enough for the whole group.' },
  { value: 'everyone', label: 'Everyone', hint: 'Each of you ticks off your own.' },
  { value: 'private', label: 'Only me', hint: 'No one else can see this item.' },
];

/** Who packs `item`, which is undefined for a new one. Only its author can make it private. */
export function GroupPackingFields({ control, trip, item }) {
  const { userId } = useAccount();
  const members = useTripMembers(trip);
  const scope = useWatch({ control, name: 'scope' });
  const canBePrivate = !item || item.authorId === userId;
  const remainingNames = members
    .filter((member) => item && !item.packedUserIds.includes(member.userId))
    .map(({ name }) => name);
  return (
    <>
      <ChoiceField
        control={control}
        name="scope"
        label="Who packs it?"
        options={SCOPE_OPTIONS.filter(({ value }) => canBePrivate || value !== 'private')}
        hint={SCOPE_OPTIONS.find(({ value }) => value === scope).hint}
      />
      {scope === 'shared' && <AssigneeField control={control} trip={trip} />}
      {scope === 'everyone' && remainingNames.length > 0 && (
        <Field label="Still to pack it">
          <Text>{remainingNames.join(', ')}</Text>
        </Field>
      )}
    </>
  );
}

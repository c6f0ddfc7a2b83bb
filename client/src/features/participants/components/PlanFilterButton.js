import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { useAccount } from '../../../hooks/useAccount';
import { radii, spacing } from '../../../styles/tokens';
import { useMemberNames } from '../../tripData/hooks/useMemberNames';
import { useTripMembers } from '../../tripData/hooks/useTripMembers';

/** Chooses whose plan the itinerary shows. A null `memberId` is the whole group's. */
export function PlanFilterButton({ trip, memberId, onChange }) {
  const { userId } = useAccount();
  const [isOpen, setIsOpen] = useState(false);
  const members = useTripMembers(trip, [userId, ...trip.memberIds.filter((id) => id !== userId)]);
  const memberName = useMemberNames(trip, [memberId]);
  const label = memberId === userId ? 'My plan' : memberName || 'Everyone';

  const getOptionProps = (optionId) => ({
    role: 'radio',
    'aria-checked': optionId === memberId,
    trailing: optionId === memberId && <Icon name="checkmark" color="primary" />,
    onPress() {
      setIsOpen(false);
      onChange(optionId);
    },
  });

  return (
    <>
      <Chip
        icon={memberId ? 'person' : 'people-outline'}
        label={label}
        accessibilityLabel={`Whose plan: ${label}`}
        isSelected={memberId !== null}
        onPress={() => setIsOpen(true)}
        style={styles.chip}
      />
      <Sheet
        isOpen={isOpen}
        title="Whose plan?"
        subtitle="Show only what one person is going to."
        onClose={() => setIsOpen(false)}
      >
        <View role="radiogroup" aria-label="Whose plan?">
          <ListRow icon="people-outline" title="Everyone" {...getOptionProps(null)} />
          {members.map((member) => (
            <ListRow
              key={member.userId}
              leading={<Avatar {...member} />}
              title={member.userId === userId ? 'My plan' : member.name}
              {...getOptionProps(member.userId)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '42%', paddingHorizontal: spacing.md, borderRadius: radii.md },
});

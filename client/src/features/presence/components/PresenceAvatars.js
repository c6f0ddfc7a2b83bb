import { formatCount } from '@roamfold/domain/text';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useAccount } from '../../../hooks/useAccount';
import { useNow } from '../../../hooks/useNow';
import { createStyles } from '../../../styles/theme';
import { sizes } from '../../../styles/tokens';
import { useTripMembers } from '../../tripData/hooks/useTripMembers';
import { useMemberPresence } from '../hooks/usePresence';
import { describePresence } from '../presenceTexts';

/** Present members come first and the user last. */
function useMembersByPresence(trip) {
  const { userId } = useAccount();
  const memberPresence = useMemberPresence(trip.id);
  const now = useNow();
  return useTripMembers(trip)
    .map((member) => {
      const presence = memberPresence.find((entry) => entry.userId === member.userId);
      const isSelf = member.userId === userId;
      return {
        avatar: { ...member, isOnline: Boolean(presence?.isPresent) },
        presence,
        isSelf,
        status: isSelf ? 'You' : describePresence(trip, presence, now),
      };
    })
    .sort((a, b) => b.avatar.isOnline - a.avatar.isOnline || a.isSelf - b.isSelf);
}

/** Tapping a present member calls `onJump({ tab, dayId })`; anything else lists all members. */
export function PresenceAvatars({ trip, onJump }) {
  const styles = useStyles();
  const members = useMembersByPresence(trip);
  const [isListOpen, setIsListOpen] = useState(false);
  const slotCount = useWindowDimensions().width < sizes.narrowWindowWidth ? 3 : 4;
  const visibleMembers = members.length > slotCount ? members.slice(0, slotCount - 1) : members;
  const hiddenCount = members.length - visibleMembers.length;

  function selectMember({ avatar, presence }) {
    setIsListOpen(!avatar.isOnline);
    if (avatar.isOnline) onJump(presence);
  }

  return (
    <View style={styles.avatars}>
      {visibleMembers.map((member) => (
        <Touchable
          key={member.avatar.userId}
          label={`${member.avatar.name}, ${member.status}`}
          onPress={() => selectMember(member)}
          style={styles.slot}
        >
          <Avatar {...member.avatar} size={36} />
        </Touchable>
      ))}
      {hiddenCount > 0 && (
        <Touchable label="See who’s here" onPress={() => setIsListOpen(true)} style={styles.slot}>
          <View style={styles.overflow}>
            <Text variant="label" color="primary" allowFontScaling={false}>
              +{hiddenCount}
            </Text>
          </View>
        </Touchable>
      )}
      {isListOpen && (
        <Sheet
          title="Who’s here"
          subtitle={formatCount(members.length, 'traveller')}
          onClose={() => setIsListOpen(false)}
        >
          <View>
            {members.map((member) => (
              <ListRow
                key={member.avatar.userId}
                leading={<Avatar {...member.avatar} />}
                title={member.avatar.name}
                subtitle={member.status}
                hasChevron={member.avatar.isOnline}
                onPress={member.avatar.isOnline ? () => selectMember(member) : undefined}
              />
            ))}
          </View>
        </Sheet>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  avatars: { flex: 1, flexDirection: 'row' },
  slot: { width: sizes.touchTarget, height: sizes.touchTarget, justifyContent: 'center' },
  overflow: {
    width: 36,
    height: 36,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

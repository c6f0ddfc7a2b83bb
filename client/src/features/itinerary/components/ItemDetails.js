import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useProfile } from '../../../hooks/useProfiles';
import { ParticipantsLine } from '../../participants/components/ParticipantsLine';
import { useTrip } from '../../tripData/hooks/useTrip';

/** An answer is not a change to the item. */
function getLastEditorId({ fieldVersions = {} }) {
  const { answers, ...editVersions } = fieldVersions;
  const versions = Object.values(editVersions).sort((a, b) => b.updatedAt - a.updatedAt);
  return versions[0]?.userId ?? null;
}

export function ItemDetails({ tripId, item }) {
  const isGroup = useTrip(tripId).type === 'group';
  const author = useProfile(item.authorId);
  const lastEditor = useProfile(getLastEditorId(item));
  return (
    <Stack gap="md">
      <DetailRow icon="time-outline" text={item.time} />
      <DetailRow icon="location-outline" text={item.placeName} />
      <ParticipantsLine tripId={tripId} record={item} />
      <DetailRow icon="document-text-outline" text={item.note} />
      {isGroup && (
        <Text variant="meta" color="textMuted">
          Added by {author.displayName}
          {lastEditor && ` · Last changed by ${lastEditor.displayName}`}
        </Text>
      )}
    </Stack>
  );
}

function DetailRow({ icon, text }) {
  if (!text) return null;
  return (
    <Row gap="md" align="flex-start">
      <Icon name={icon} color="teal" />
      <Text selectable style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });

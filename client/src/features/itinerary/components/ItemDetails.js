import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useProfile } from '../../../hooks/useProfiles';

export function ItemDetails({ item }) {
  const editorProfile = useProfile(item.updatedBy);
  return (
    <Stack gap="md">
      <DetailRow icon="time-outline" text={item.time} />
      <DetailRow icon="location-outline" text={item.placeName} />
      <DetailRow icon="document-text-outline" text={item.note} />
      {editorProfile && (
        <Text variant="meta" color="textMuted">
          Last changed by {editorProfile.displayName}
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

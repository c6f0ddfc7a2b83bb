import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { RichText } from '../../../components/comments/RichText';
import { PhotoGrid } from '../../../components/media/PhotoGrid';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { spacing } from '../../../styles/tokens';

export function GuideSection({ section: { heading, text, photos } }) {
  return (
    <Card isPadded={false}>
      <PhotoGrid photos={photos} caption={heading} />
      {heading || text ? (
        <Stack gap="xs" style={styles.body}>
          {heading ? (
            <Text role="heading" aria-level={3} variant="card">
              {heading}
            </Text>
          ) : null}
          {text ? <RichText text={text} selectable /> : null}
        </Stack>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({ body: { padding: spacing.lg } });

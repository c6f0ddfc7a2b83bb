import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { describeDestination, describePost } from '../postTexts';

/** The tags, title and facts of a post. Further props style the title. */
export function PostSummary({ post, ...titleProps }) {
  const destination = describeDestination(post);
  return (
    <Stack gap="xs">
      <Row style={styles.tags}>
        {destination ? <Badge tone="teal" icon="location" label={destination} /> : null}
        {post.audience === 'followers' && <Badge icon="people" label="Followers only" />}
      </Row>
      <Text variant="section" {...titleProps}>
        {post.title}
      </Text>
      <Text variant="meta" color="textMuted">
        {describePost(post)}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ tags: { flexWrap: 'wrap', marginBottom: 2 } });

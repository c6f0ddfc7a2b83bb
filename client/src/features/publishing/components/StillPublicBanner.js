import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../../components/Banner';
import { spacing } from '../../../styles/tokens';
import { usePostSources } from '../hooks/usePostSources';

/** Tells a publisher that an entry which they deleted or made private is still in their post. */
export function StillPublicBanner({ tripId }) {
  const navigation = useNavigation();
  const postSource = usePostSources([tripId])?.find(
    ({ staleEntryIds }) => staleEntryIds.length > 0,
  );
  if (!postSource) return null;
  const openPublish = () => navigation.navigate('Publish', { tripId, postId: postSource.id });
  return (
    <Banner
      tone="accent"
      icon="earth"
      message="An entry you removed is still public in your post."
      action={{ label: 'Republish', onPress: openPublish }}
      style={{ margin: spacing.lg, marginBottom: 0 }}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { ReasonError } from '@roamfold/domain/errors';
import { formatCount } from '@roamfold/domain/text';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/Button';
import { Row } from '../../../components/Stack';
import { shareWithNotice } from '../../../components/transferText';
import { useServices } from '../../../hooks/useServices';
import { useSession } from '../../../store/SessionProvider';
import { CountButton, LikeButton } from '../../social/components/CountButton';
import { usePostLike } from '../../social/hooks/useLike';
import { useToggle } from '../../social/hooks/useToggle';

function useSavedState({ id: postId, isSaved, loadedAt }) {
  const { database, connectivity } = useServices();
  const path = `users/${useSession().userId}/savedPosts/${postId}`;
  return useToggle(`save:${postId}`, {
    loadedValue: isSaved,
    loadedAt,
    sendValue(shouldSave) {
      // Offline, Firestore would hold the write in memory and lose it when the app closes.
      if (!connectivity.getIsOnline()) throw new ReasonError('offline', `${path} was not written`);
      return shouldSave
        ? database.setDocument(path, { postId, createdAt: Date.now() })
        : database.deleteDocument(path);
    },
  });
}

export function PostActions({ post, style }) {
  const navigation = useNavigation();
  const { getShareUrl } = useServices();
  const { id: postId, title, commentCount } = post;
  const like = usePostLike(post);
  const [isSaved, setIsSaved] = useSavedState(post);
  return (
    <Row gap="xs" style={style}>
      <LikeButton like={like} subject="post" />
      <CountButton
        label={formatCount(commentCount, 'comment')}
        icon="chatbubble-outline"
        iconSize={20}
        count={commentCount}
        onPress={() => navigation.navigate('PostComments', { postId })}
      />
      <IconButton
        icon="share-outline"
        label="Share post"
        color="textMuted"
        onPress={() => shareWithNotice(`${title}\n${getShareUrl(`/posts/${postId}`)}`, 'Link')}
        style={styles.trailing}
      />
      <IconButton
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        label={isSaved ? 'Remove from saved' : 'Save post'}
        color={isSaved ? 'primary' : 'textMuted'}
        onPress={() => setIsSaved(!isSaved)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ trailing: { marginLeft: 'auto' } });

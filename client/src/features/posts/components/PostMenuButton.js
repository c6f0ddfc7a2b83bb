import { useNavigation } from '@react-navigation/native';
import { showErrorNotice } from '../../../components/Notice';
import { useServices } from '../../../hooks/useServices';
import { useSession } from '../../../store/SessionProvider';
import { ContentMenuButton } from '../../safety/components/ContentMenuButton';
import { useSocialAction } from '../../social/hooks/useSocialAction';
import { POST_KINDS } from '../postKinds';

const DELETION_CONFIRMATION = {
  title: 'Delete this post?',
  message: 'Its likes and comments go with it. What it was made from stays yours.',
  confirmLabel: 'Delete',
};
const TEMPLATE_POST_DELETION_CONFIRMATION = {
  ...DELETION_CONFIRMATION,
  message:
    'Its likes and comments go with it. If the template is in the Library, it stays there until you remove it.',
};

export function PostMenuButton({ post: { id: postId, kind, author } }) {
  const navigation = useNavigation();
  const { database } = useServices();
  const { userId } = useSession();
  const { runAction } = useSocialAction();

  const editPost = () =>
    database
      .getDocument(`postSources/${postId}`)
      .then(
        (source) => navigation.navigate(...POST_KINDS[kind].getEditRoute(source)),
        showErrorNotice,
      );

  async function deletePost() {
    const confirmation =
      kind === 'template' ? TEMPLATE_POST_DELETION_CONFIRMATION : DELETION_CONFIRMATION;
    const options = { confirmation, successMessage: 'Post deleted' };
    if (await runAction('deletePost', { postId }, options)) navigation.goBack();
  }

  const authorActions = [
    { label: 'Edit and republish', icon: 'create-outline', onPress: editPost },
    { label: 'Delete post', icon: 'trash-outline', isDestructive: true, onPress: deletePost },
  ];
  return (
    <ContentMenuButton
      label="Post options"
      target={{ type: 'post', postId }}
      author={author}
      actions={author.id === userId ? authorActions : []}
      onBlocked={() => navigation.goBack()}
    />
  );
}

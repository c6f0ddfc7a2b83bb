import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { useSession } from '../../../store/SessionProvider';

/** Returns the private records of the user's posts made from `sourceIds`, once they have loaded. */
export function usePostSources(sourceIds) {
  const { userId } = useSession();
  const postSources = useLiveQuery({
    path: 'postSources',
    where: [
      ['authorId', '==', userId],
      ['sourceIds', 'array-contains-any', sourceIds],
    ],
  });
  return postSources?.filter(({ revision }) => revision > 0);
}

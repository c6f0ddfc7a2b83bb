import { useAccount } from '../../../hooks/useAccount';

/** The user's own posts show their live profile. */
export function usePostAuthor({ authorId, author }) {
  const { userId, profile } = useAccount();
  return authorId === userId ? profile : author;
}

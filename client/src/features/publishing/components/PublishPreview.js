import {
  buildPublication,
  getPublicationDigest,
  listPublicationPhotoKeys,
  listPublicationRedactions,
} from '@roamfold/domain/publishing';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { ErrorState } from '../../../components/States';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useNow } from '../../../hooks/useNow';
import { getErrorMessage } from '../../../services/errorMessages';
import { useSession } from '../../../store/SessionProvider';
import { spacing } from '../../../styles/tokens';
import { selectIsUploadQueued } from '../../../sync/uploadState';
import { ElementList } from '../../posts/components/ElementList';
import { PostHeader } from '../../posts/components/PostHeader';
import { useSectionElements } from '../../posts/hooks/useSectionElements';
import { useActionCaller } from '../../social/hooks/useSocialAction';
import { RedactionBanner } from './RedactionBanner';

/** Copying a story's photos can take most of the function's minute. A retry resumes it. */
const PUBLISH_TIMEOUT_MS = 70_000;

/** Returns why the server cannot build the previewed post yet, or null. */
function useWaitReason(source, publication) {
  const isOnline = useIsOnline();
  const photoKeys = listPublicationPhotoKeys(publication);
  const isUploading = useSelector((state) =>
    photoKeys.some((key) => selectIsUploadQueued(state, key)),
  );
  if (!isOnline) return 'Publishing needs a connection.';
  if (source.hasUnsentEdits) return 'Saving your latest changes first…';
  return isUploading ? 'You can post once your photos have uploaded.' : null;
}

function Preview({ publication, redactions, source, request, isNew, onPublished }) {
  const { userId } = useSession();
  const callAction = useActionCaller();
  const [{ isSending, error }, setAttempt] = useState({});
  const waitReason = useWaitReason(source, publication);
  const post = { ...publication.card, kind: request.kind, authorId: userId };
  const sectionElements = useSectionElements(post, publication.sections);
  const elements = [
    redactions.length > 0 && (
      <RedactionBanner
        key="redactions"
        redactions={redactions}
        nextStep="publish again"
        style={{ marginBottom: spacing.xl }}
      />
    ),
    <PostHeader key="header" post={post} />,
    ...sectionElements,
  ].filter(Boolean);

  function publishPost() {
    setAttempt({ isSending: true });
    const input = { ...request, previewDigest: getPublicationDigest(publication) };
    callAction('publishPost', input, { timeoutMs: PUBLISH_TIMEOUT_MS }).then(
      ({ postId }) => onPublished(postId),
      (failure) => setAttempt({ error: failure }),
    );
  }

  return (
    <Screen
      title="Preview"
      subtitle={`Exactly what ${post.audience === 'everyone' ? 'everyone' : 'your followers'} will see`}
      footer={
        <>
          {waitReason && <Banner tone="accent" message={waitReason} />}
          {error && !waitReason && <Banner tone="danger" message={getErrorMessage(error)} />}
          <Button
            label={isNew ? 'Post' : 'Update post'}
            isLoading={isSending}
            isDisabled={Boolean(waitReason)}
            onPress={publishPost}
          />
        </>
      }
    >
      <ElementList elements={elements} />
    </Screen>
  );
}

export function PublishPreview({ postId, kind, draft, buildContent, ...previewProps }) {
  const { userId: authorId } = useSession();
  const now = useNow();
  const { source } = previewProps;
  const { error, ...content } = useMemo(() => {
    const context = { source, draft, authorId, now };
    try {
      return {
        publication: buildPublication(buildContent, context),
        redactions: listPublicationRedactions(buildContent, context),
      };
    } catch (buildError) {
      return { error: buildError };
    }
  }, [buildContent, source, draft, authorId, now]);
  if (!error) {
    return <Preview {...previewProps} {...content} request={{ postId, kind, draft }} />;
  }
  return (
    <Screen title="Preview">
      <ErrorState title="This can’t be published" message={getErrorMessage(error)} />
    </Screen>
  );
}

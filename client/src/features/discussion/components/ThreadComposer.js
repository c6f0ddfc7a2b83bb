import { getThreadId, tripCommentKind } from '@roamfold/domain/discussion';
import { decodeMentions, encodeMentions, listMentionedUserIds } from '@roamfold/domain/mentions';
import { Banner } from '../../../components/Banner';
import { CommentComposer } from '../../../components/comments/CommentComposer';
import { ScreenFooter } from '../../../components/Screen';
import { useAccount } from '../../../hooks/useAccount';
import { createId } from '../../../services/ids';
import { useTripEditor } from '../../tripData/hooks/useTripEditor';
import { useTripMembers } from '../../tripData/hooks/useTripMembers';

/** Adds a comment to the thread, or changes `editedComment`. */
export function ThreadComposer({ trip, itemId, dayId, editedComment, onEditEnd }) {
  const { userId } = useAccount();
  const editor = useTripEditor(trip.id);
  const storedText = editedComment?.text ?? '';
  const members = useTripMembers(trip);
  const mentionedPeople = useTripMembers(trip, listMentionedUserIds(storedText));
  const draftKey = `${trip.id}:${editedComment?.id ?? getThreadId(itemId)}`;

  function getMentionLabel(mentionedId) {
    const { handle, name } = mentionedPeople.find((person) => person.userId === mentionedId);
    return handle ?? name;
  }

  function saveComment(typedText) {
    const fields = { text: encodeMentions(typedText, [...members, ...mentionedPeople]) };
    if (editedComment) editor.updateRecord(tripCommentKind, editedComment, fields);
    else editor.runMutation('createTripComment', { id: createId(), itemId, dayId, fields });
    onEditEnd();
  }

  return (
    <ScreenFooter>
      {editedComment && (
        <Banner
          icon="create-outline"
          message="Editing your comment"
          action={{ label: 'Cancel', onPress: onEditEnd }}
        />
      )}
      <CommentComposer
        key={draftKey}
        draftKey={draftKey}
        people={members.filter((member) => member.userId !== userId)}
        initialText={decodeMentions(storedText, getMentionLabel)}
        placeholder="Comment, or @mention"
        submitLabel={editedComment ? 'Save' : 'Send'}
        autoFocus={Boolean(editedComment)}
        onSubmit={saveComment}
      />
    </ScreenFooter>
  );
}

import { PROTOCOL_VERSION } from '@roamfold/domain/mutations';
import { createTripArguments } from '@roamfold/domain/testing';

const { legs } = createTripArguments();

export const TEST_GUIDE = {
  kind: 'guide',
  title: 'Guide',
  legs: [],
  sections: [{ heading: 'Trams', text: 'Go early', photos: [] }],
};

/**
 * Returns `[input, refusalReason]` per callable. `input` is valid, and names what the caller has no
 * part in: the trip, followers-only post, comment, private template and photo of `userId`. A case
 * without `refusalReason` is open to every account or affects only the caller.
 */
export function createCallableCases({
  userId,
  handle,
  tripId,
  code,
  postId,
  commentId,
  templateId,
  key,
}) {
  const comment = { postId, commentId };
  const tip = { tripId, title: 'Tip', caption: 'Text' };
  const options = { interests: ['Food'], pace: 'packed', wishes: 'Trams' };
  const mutation = { clientId: 'client', sequence: 1, updatedAt: 1, name: 'updateTrip', args: {} };
  return {
    acceptInvitation: [{ tripId }, 'invitation-unavailable'],
    addPostComment: [{ postId, commentId: 'new', text: 'Text' }, 'post-unavailable'],
    approveFollower: [{ userId }, 'follow-request-gone'],
    cancelInvitation: [{ tripId, recipientId: userId }, 'not-a-member'],
    checkNewPosts: [{ list: 'discover', since: 0 }],
    claimInviteCode: [{ tripId, code }, 'not-a-member'],
    continueJourney: [{ tripId, nextTripId: 'next', legs }, 'not-a-member'],
    createProfile: [{ displayName: 'Name', handle }],
    declineInvitation: [{ tripId }],
    deleteAccount: [
      { shouldDeleteJournalEntries: true, appleAuthorizationCode: 'code' },
      'recent-sign-in-required',
    ],
    deletePost: [{ postId }, 'author-only'],
    deletePostComment: [comment, 'author-only'],
    deleteTemplate: [{ templateId }, 'template-unavailable'],
    deleteTrip: [{ tripId }, 'not-a-member'],
    editPostComment: [{ ...comment, text: 'Text' }, 'post-unavailable'],
    exportAccountData: [{ cursor: { sectionIndex: 9, afterPath: `posts/${postId}` } }],
    findInvitee: [{ handle }],
    getPost: [{ postId }, 'post-unavailable'],
    getProfile: [{ userId }],
    getTemplateSource: [{ templateId }, 'template-unavailable'],
    joinTrip: [{ code }, 'invite-code-unknown'],
    leaveTrip: [{ tripId }, 'not-a-member'],
    listAnniversaryEntries: [{ date: '2027-06-01' }],
    listHiddenUsers: [{}],
    listPeople: [{ list: 'likers', postId }, 'post-unavailable'],
    listPosts: [{ list: 'author', authorId: userId }],
    previewInvite: [{ code }, 'invite-code-unknown'],
    publishPost: [{ postId: 'new', kind: 'tip', draft: tip }, 'not-a-member'],
    pushMutations: [
      { protocolVersion: PROTOCOL_VERSION, tripId, sentAt: 1, mutations: [mutation] },
      'not-a-member',
    ],
    recordTemplateCopy: [{ templateId, copyId: 'copy' }, 'template-unavailable'],
    removeFollower: [{ userId }],
    removeMedia: [{ key }, 'photo-not-owned'],
    removeMember: [{ tripId, userId, replacementCode: code }, 'not-a-member'],
    reportContent: [{ target: { type: 'person', userId }, reason: 'spam', details: 'Text' }],
    saveTemplate: [{ templateId, content: TEST_GUIDE }, 'template-unavailable'],
    searchJournal: [{ query: 'tram' }],
    searchLibrary: [{ query: 'tram', kind: 'guide', sortField: 'createdAt' }],
    sendInvitation: [{ tripId, recipientId: userId }, 'not-a-member'],
    setBlock: [{ userId, isBlocked: false }],
    setCommentLike: [{ ...comment, isLiked: true }, 'post-unavailable'],
    setFollow: [{ userId, isFollowing: false }],
    setPostLike: [{ postId, isLiked: true }, 'post-unavailable'],
    setTemplateVisibility: [{ templateId, visibility: 'public' }, 'template-unavailable'],
    startGeneration: [{ tripId, jobId: 'job', kind: 'itinerary', options }, 'not-a-member'],
    transferOwnership: [{ tripId, userId }, 'not-a-member'],
    updateProfile: [{ displayName: 'Name', bio: 'Text', avatarKey: key }, 'photo-not-owned'],
    uploadMedia: [{ key, base64: 'AAAA' }, 'photo-not-owned'],
    withdrawEntry: [{ postId, entryId: 'entry' }],
  };
}

const getCommentRoute = ({ target }) => ['PostComments', target];
const getActorRoute = ({ actorId }) => ['Person', { userId: actorId }];

export const socialNotificationKinds = {
  postLike: {
    icon: 'heart',
    describe: ({ subject }) => `liked “${subject}”`,
    getRoute: ({ target }) => ['Post', target],
    getGroupKey: ({ target }) => target.postId,
  },
  postComment: {
    icon: 'chatbubble',
    describe: ({ subject }) => `commented on “${subject}”`,
    getRoute: getCommentRoute,
  },
  commentReply: {
    icon: 'arrow-undo',
    describe: ({ subject }) => `replied to you on “${subject}”`,
    getRoute: getCommentRoute,
  },
  commentMention: {
    icon: 'at',
    describe: ({ subject }) => `mentioned you on “${subject}”`,
    getRoute: getCommentRoute,
  },
  commentLike: {
    icon: 'heart',
    describe: ({ subject }) => `liked your comment on “${subject}”`,
    getRoute: getCommentRoute,
    getGroupKey: ({ target }) => target.commentId,
  },
  follow: { icon: 'person-add', describe: () => 'started following you', getRoute: getActorRoute },
  followRequest: {
    icon: 'person-add',
    describe: () => 'asked to follow you',
    getRoute: () => ['FollowRequests'],
  },
  followApproval: {
    icon: 'checkmark',
    describe: () => 'approved your request to follow',
    getRoute: getActorRoute,
  },
};

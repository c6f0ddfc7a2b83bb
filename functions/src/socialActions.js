export { checkNewPosts, getPost, listPosts } from './feed/feedQueries.js';
export { approveFollower, removeFollower, setFollow } from './follows/followActions.js';
export { setCommentLike } from './likes/commentLikes.js';
export { setPostLike } from './likes/postLikes.js';
export {
  addPostComment,
  deletePostComment,
  editPostComment,
} from './postComments/commentActions.js';
export { publishPost } from './posts/publishPost.js';
export { deletePost } from './posts/removePost.js';
export { withdrawEntry } from './posts/withdrawEntry.js';
export { listPeople } from './profiles/listPeople.js';
export { getProfile, updateProfile } from './profiles/profileActions.js';
export { listHiddenUsers, setBlock } from './safety/blockActions.js';
export { reportContent } from './safety/reportContent.js';
export { searchLibrary } from './templates/searchLibrary.js';
export * from './templates/templateActions.js';

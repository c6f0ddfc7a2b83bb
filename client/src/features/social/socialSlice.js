import { createSlice } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { rootReducer } from '../../store/createSession';

/** Each post and person is stored once, so that every screen shows the same counts. */
export const socialSlice = createSlice({
  name: 'social',
  initialState: { posts: {}, people: {}, toggles: {} },
  reducers: {
    /** `loadedAt` is when the request started, so a slow response cannot replace a newer one. */
    recordsReceived(state, { payload: { loadedAt, ...lists } }) {
      for (const name of ['posts', 'people']) {
        for (const record of lists[name] ?? []) {
          const previous = state[name][record.id];
          if (previous?.loadedAt > loadedAt) continue;
          state[name][record.id] = { ...previous, isRemoved: false, ...record, loadedAt };
        }
      }
    },
    toggleChanged(state, { payload: { key, toggle } }) {
      state.toggles[key] = toggle;
    },
  },
}).injectInto(rootReducer);

export const { recordsReceived, toggleChanged } = socialSlice.actions;

export function createPostRemoval(postId) {
  return recordsReceived({ posts: [{ id: postId, isRemoved: true }], loadedAt: Date.now() });
}

export function usePost(postId) {
  return useSelector((state) => socialSlice.selectSlice(state).posts[postId]);
}

export function usePerson(userId) {
  return useSelector((state) => socialSlice.selectSlice(state).people[userId]);
}

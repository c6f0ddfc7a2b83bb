import { useSelector, useStore } from 'react-redux';
import { showErrorNotice } from '../../../components/Notice';
import { socialSlice, toggleChanged } from '../socialSlice';
import { changeToggle, getToggleValue } from '../toggles';

/** Returns `[value, setValue]` for a like, save or follow. Every user of `key` shares the value. */
export function useToggle(key, { sendValue, ...loadedState }) {
  const store = useStore();
  const selectToggle = (state) => socialSlice.selectSlice(state).toggles[key];
  const value = useSelector((state) => getToggleValue(selectToggle(state), loadedState));
  const access = {
    getToggle: () => selectToggle(store.getState()),
    setToggle: (toggle) => store.dispatch(toggleChanged({ key, toggle })),
    sendValue,
  };
  return [value, (nextValue) => changeToggle(access, nextValue).catch(showErrorNotice)];
}

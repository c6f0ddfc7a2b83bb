/** react-native-web reports no keyboard. */
export function useKeyboardHeight() {
  return 0;
}

// BottomSheetTextInput throws on blur in browsers, which move inputs above the keyboard themselves.
export { TextInput as SheetTextInput } from 'react-native';

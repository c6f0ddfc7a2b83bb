import { IconButton } from '../Button';
import { TextInput } from './TextInput';

export function SearchInput({ value, onChangeText, ...inputProps }) {
  const clearButton = (
    <IconButton
      icon="close-circle"
      label="Clear search"
      color="textMuted"
      onPress={() => onChangeText('')}
    />
  );
  return (
    <TextInput
      icon="search"
      autoCorrect={false}
      autoComplete="off"
      enterKeyHint="search"
      value={value}
      onChangeText={onChangeText}
      trailing={value ? clearButton : null}
      {...inputProps}
    />
  );
}

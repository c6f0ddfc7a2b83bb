import { createContext, createElement, useContext, useState } from 'react';
import { TextInput as NativeTextInput, View } from 'react-native';
import { useTheme } from '../../styles/theme';
import { Icon } from '../Icon';
import { useInputStyles } from './Field';

/** A Sheet supplies its own input component, which keeps the sheet above the keyboard. */
export const InputComponentContext = createContext(NativeTextInput);

/** A controlled text box. `label` is its accessible name; `TextField` also displays it. */
export function TextInput({
  label,
  icon,
  trailing,
  hasError = false,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const styles = useInputStyles();
  const { colors } = useTheme();
  const inputComponent = useContext(InputComponentContext);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid, style]}>
      {icon && <Icon name={icon} color="textMuted" />}
      {createElement(inputComponent, {
        'aria-label': label,
        'aria-invalid': hasError,
        placeholderTextColor: colors.textMuted,
        style: [styles.input, inputProps.multiline && styles.multiline, inputStyle],
        onFocus(event) {
          setIsFocused(true);
          onFocus?.(event);
        },
        onBlur(event) {
          setIsFocused(false);
          onBlur?.(event);
        },
        ...inputProps,
      })}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

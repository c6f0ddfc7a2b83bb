import { Pressable, StyleSheet } from 'react-native';

/** The base of every control: it has a role and shows its pressed and disabled states. */
export function Touchable({ role = 'button', label, isDisabled, style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.68 }, disabled: { opacity: 0.5 } });

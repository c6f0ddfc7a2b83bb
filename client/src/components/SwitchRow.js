import { Switch } from 'react-native';
import { useTheme } from '../styles/theme';
import { ListRow } from './ListRow';

export function SwitchRow({ title, subtitle, icon, value, onChange, isDisabled }) {
  const { colors } = useTheme();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      icon={icon}
      // The row only enlarges the touch target; assistive technology uses the switch itself.
      role="none"
      accessible={false}
      tabIndex={-1}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
      trailing={
        <Switch
          // The native Switch does not map `aria-label`.
          accessibilityLabel={title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={{ false: colors.borderStrong, true: colors.teal }}
          thumbColor={colors.switchThumb}
          activeThumbColor={colors.switchThumb}
        />
      }
    />
  );
}

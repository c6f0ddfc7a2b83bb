import { View } from 'react-native';
import { spacing } from '../styles/tokens';

/** A column whose children are separated by the spacing token `gap`. */
export function Stack({ gap = 'lg', style, ...viewProps }) {
  return <View style={[{ gap: spacing[gap] }, style]} {...viewProps} />;
}

/** A row whose children are separated by the spacing token `gap`. */
export function Row({ gap = 'sm', align = 'center', style, ...viewProps }) {
  return (
    <View
      style={[{ flexDirection: 'row', alignItems: align, gap: spacing[gap] }, style]}
      {...viewProps}
    />
  );
}

import { Stack } from './Stack';
import { Text } from './Text';

export function TitledSection({ title, style, children }) {
  return (
    <Stack gap="sm" style={style}>
      <Text role="heading" aria-level={2} variant="section">
        {title}
      </Text>
      {children}
    </Stack>
  );
}

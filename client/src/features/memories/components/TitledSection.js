import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';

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

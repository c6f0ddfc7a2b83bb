import { View } from 'react-native';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/** `actions` are `{ label, icon, onPress, subtitle?, isDestructive?, isDisabled? }` or falsy. */
export function ActionMenu({ actions, onClose, ...sheetProps }) {
  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <View>
        {actions.filter(Boolean).map(({ label, onPress, ...rowProps }) => (
          <ListRow
            key={label}
            title={label}
            onPress={() => {
              onClose();
              onPress();
            }}
            {...rowProps}
          />
        ))}
      </View>
    </Sheet>
  );
}

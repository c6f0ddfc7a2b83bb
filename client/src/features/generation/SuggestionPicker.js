import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ButtonRow } from '../../components/ButtonRow';
import { Checkbox } from '../../components/Checkbox';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { attemptEdit } from '../tripData/useTripEditor';

/** Later groups start collapsed, so that 720 suggestions are not all mounted. */
const EXPANDED_GROUP_COUNT = 7;

function SuggestionGroup({ group, isInitiallyExpanded, deselectedItems, describeItem, onToggle }) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const renderItem = (item, index) => {
    const [title, details] = describeItem(item);
    return (
      <Checkbox
        key={index}
        label={title}
        isChecked={!deselectedItems.includes(item)}
        onChange={(isChecked) => onToggle(item, isChecked)}
        style={styles.item}
      >
        <View style={styles.grow}>
          <Text>{title}</Text>
          {details ? (
            <Text variant="meta" color="textMuted">
              {details}
            </Text>
          ) : null}
        </View>
      </Checkbox>
    );
  };
  return (
    <View>
      <ListRow
        title={group.title}
        leading={
          <Icon
            name={isExpanded ? 'chevron-down' : 'chevron-forward'}
            size={26}
            color="textMuted"
          />
        }
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && group.items.map(renderItem)}
    </View>
  );
}

/** A sheet. `onAccept(groups, { shouldReplace })` receives only the selected items of `groups`. */
export function SuggestionPicker({ groups, describeItem, onAccept, onFinish, ...sheetProps }) {
  const [deselectedItems, setDeselectedItems] = useState([]);
  const itemCount = groups.flatMap(({ items }) => items).length;
  const selectedCount = itemCount - deselectedItems.length;

  const toggleItem = (item, isChecked) =>
    setDeselectedItems((items) =>
      isChecked ? items.filter((other) => other !== item) : [...items, item],
    );

  const acceptSelection = (shouldReplace) =>
    attemptEdit(() => {
      const selectItems = (group) => ({
        ...group,
        items: group.items.filter((item) => !deselectedItems.includes(item)),
      });
      onAccept(groups.map(selectItems), { shouldReplace });
      onFinish();
    });

  const isDisabled = selectedCount === 0;
  const actions = [
    { label: 'Discard', variant: 'secondary', onPress: onFinish },
    { label: 'Replace', variant: 'primary', isDisabled, onPress: () => acceptSelection(true) },
    { label: 'Append', isDisabled, onPress: () => acceptSelection(false) },
  ];
  return (
    <Sheet footer={<ButtonRow isCompact actions={actions} />} {...sheetProps}>
      <Text color="textMuted">
        {selectedCount} of {itemCount} selected. Add them to what you have, or replace it. AI can be
        wrong, so check before you go.
      </Text>
      <View>
        {groups.map((group, index) => (
          <SuggestionGroup
            key={index}
            group={group}
            isInitiallyExpanded={index < EXPANDED_GROUP_COUNT}
            deselectedItems={deselectedItems}
            describeItem={describeItem}
            onToggle={toggleItem}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  item: { minHeight: 50 },
});

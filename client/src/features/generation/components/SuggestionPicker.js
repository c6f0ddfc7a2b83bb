import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ButtonRow } from '../../../components/ButtonRow';
import { Checkbox } from '../../../components/Checkbox';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { attemptEdit } from '../../tripData/hooks/useTripEditor';

/** Later groups start collapsed, so that 720 suggestions are not all mounted. */
const EXPANDED_GROUP_COUNT = 7;

/** Suggestions have no id, and each snapshot of their job gives them a new identity. */
const getItemKey = (groupIndex, itemIndex) => `${groupIndex}/${itemIndex}`;

function SuggestionGroup({ group, isInitiallyExpanded, getIsSelected, describeItem, onToggle }) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const renderItem = (item, index) => {
    const [title, details] = describeItem(item);
    return (
      <Checkbox
        key={index}
        label={title}
        isChecked={getIsSelected(index)}
        onChange={(isChecked) => onToggle(index, isChecked)}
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
  const [deselectedKeys, setDeselectedKeys] = useState([]);
  const itemCount = groups.flatMap(({ items }) => items).length;
  const selectedCount = itemCount - deselectedKeys.length;
  const getIsSelected = (groupIndex, itemIndex) =>
    !deselectedKeys.includes(getItemKey(groupIndex, itemIndex));
  const toggleItem = (key, isChecked) =>
    setDeselectedKeys((keys) =>
      isChecked ? keys.filter((other) => other !== key) : [...keys, key],
    );
  const acceptSelection = (shouldReplace) =>
    attemptEdit(() => {
      const selectItems = (group, groupIndex) => ({
        ...group,
        items: group.items.filter((_, itemIndex) => getIsSelected(groupIndex, itemIndex)),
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
            getIsSelected={(itemIndex) => getIsSelected(index, itemIndex)}
            describeItem={describeItem}
            onToggle={(itemIndex, isChecked) => toggleItem(getItemKey(index, itemIndex), isChecked)}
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

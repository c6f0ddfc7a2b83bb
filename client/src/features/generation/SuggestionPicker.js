import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Checkbox } from '../../components/Checkbox';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Stack';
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

/** `onAccept(groups, { shouldReplace })` receives `groups` with only their selected items. */
export function SuggestionPicker({ groups, describeItem, onAccept, onFinish }) {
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

  const buttonProps = { isCompact: true, isDisabled: selectedCount === 0, style: styles.action };
  return (
    <>
      <Text color="textMuted">
        {selectedCount} of {itemCount} selected. Add them to what you have, or replace it. AI can be
        wrong, so check before you go.
      </Text>
      <Row style={styles.actions}>
        <Button {...buttonProps} label="Append" onPress={() => acceptSelection(false)} />
        <Button
          {...buttonProps}
          variant="primary"
          label="Replace"
          onPress={() => acceptSelection(true)}
        />
        <Button
          isCompact
          variant="secondary"
          label="Discard"
          onPress={onFinish}
          style={styles.action}
        />
      </Row>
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
    </>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  item: { minHeight: 50 },
  actions: { flexWrap: 'wrap' },
  action: { flexGrow: 1 },
});

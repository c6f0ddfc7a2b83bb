import { useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { ScreenFooter } from '../../../components/Screen';
import { Row } from '../../../components/Stack';
import { EmptyState } from '../../../components/States';
import { spacing } from '../../../styles/tokens';
import { useStableOrder } from '../hooks/useStableOrder';
import { IdeaCard } from './IdeaCard';

export function IdeaList({ trip, ideas, onSelectItem, onAddIdea }) {
  const listRef = useRef(null);
  const { items, isOrderStale, applyOrder } = useStableOrder(ideas);
  const isGroup = trip.memberIds.length > 1;

  function sortIdeas() {
    applyOrder();
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      <FlatList
        ref={listRef}
        testID="idea-list"
        data={items}
        windowSize={5}
        initialNumToRender={7}
        maxToRenderPerBatch={2}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <IdeaCard tripId={trip.id} item={item} hasPicker={isGroup} onSelect={onSelectItem} />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="bulb-outline"
            title="No ideas yet"
            message={
              isGroup
                ? 'Suggest anything. Everyone says how keen they are, and the favourites rise to the top.'
                : 'Keep things you might do here, and give them a day when you’re ready.'
            }
          />
        }
      />
      <ScreenFooter>
        <Row align="stretch">
          <Button icon="add" label="Suggest an idea" onPress={onAddIdea} style={styles.addButton} />
          {isOrderStale && (
            <Button
              variant="secondary"
              isCompact
              icon="swap-vertical"
              label="Sort"
              accessibilityLabel="Sort by support"
              onPress={sortIdeas}
            />
          )}
        </Row>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, padding: spacing.lg, paddingTop: spacing.xs },
  addButton: { flex: 1 },
});

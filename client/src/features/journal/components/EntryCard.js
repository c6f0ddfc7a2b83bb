import { listEntryPhotos } from '@roamfold/domain/journalViews';
import { dequal } from 'dequal/lite';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionMenu } from '../../../components/ActionMenu';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { IconButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { PhotoGrid } from '../../../components/media/PhotoGrid';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useSession } from '../../../store/SessionProvider';
import { sizes, spacing } from '../../../styles/tokens';
import { RecordMarks } from '../../syncStatus/components/RecordMarks';
import { useEntryActions } from '../hooks/useEntryActions';
import { formatEntryCaption } from '../journalTexts';

const COLLAPSED_LINE_COUNT = 6;
const isLongText = (text) => text.length > 600 || text.split('\n').length > 12;

function EntryMenu({ tripId, entry, onClose }) {
  const actions = useEntryActions(tripId, entry);
  const subtitle = formatEntryCaption(entry);
  return (
    <ActionMenu title="Journal entry" subtitle={subtitle} actions={actions} onClose={onClose} />
  );
}

/**
 * `author` holds Avatar props, and is omitted on a solo trip. Props are compared by value, because
 * loading a page gives every entry a new identity.
 */
export const EntryCard = memo(function EntryCard({ tripId, entry, author, isInitiallyExpanded }) {
  const { userId } = useSession();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const isCollapsed = !isExpanded && isLongText(entry.text);
  const caption = formatEntryCaption(entry);
  const [title, ...details] = [author?.name, entry.placeName, entry.takenAt.slice(11)].filter(
    Boolean,
  );
  return (
    <View testID="journal-entry">
      <Card isPadded={false}>
        <PhotoGrid photos={listEntryPhotos(entry)} caption={caption} />
        <Row style={styles.header}>
          {author && <Avatar {...author} size={36} />}
          <View style={styles.titles}>
            <Text variant={author ? 'strong' : 'card'} numberOfLines={1}>
              {title}
            </Text>
            {details.length > 0 && (
              <Text variant="meta" color="textMuted" numberOfLines={1}>
                {details.reverse().join(' · ')}
              </Text>
            )}
          </View>
          {entry.visibility === 'private' && <Badge icon="lock-closed" label="Only me" />}
          {(entry.authorId === userId || entry.placeName) && (
            <IconButton
              icon="ellipsis-horizontal"
              color="textMuted"
              label={`Entry options, ${caption}`}
              onPress={() => setIsMenuOpen(true)}
            />
          )}
        </Row>
        {entry.text ? (
          <Text
            selectable={!isCollapsed}
            numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
            style={styles.text}
          >
            {entry.text}
          </Text>
        ) : null}
        {isCollapsed && (
          <Touchable label="Read more" onPress={() => setIsExpanded(true)} style={styles.more}>
            <Text variant="label" color="teal">
              Read more
            </Text>
          </Touchable>
        )}
      </Card>
      <RecordMarks tripId={tripId} record={entry} />
      {isMenuOpen && (
        <EntryMenu tripId={tripId} entry={entry} onClose={() => setIsMenuOpen(false)} />
      )}
    </View>
  );
}, dequal);

const styles = StyleSheet.create({
  header: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1 },
  text: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
  more: {
    minHeight: sizes.touchTarget,
    marginTop: -spacing.lg,
    paddingHorizontal: spacing.lg,
    justifyContent: 'center',
  },
});

import { formatCount } from '@roamfold/domain/text';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { IconCircle } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { spacing } from '../../../styles/tokens';

/** `rows` are `{ title, details, problem?, warning? }`. Those that will not be added come first. */
export function ImportPreview({ rows, noun, onAccept, onCancel }) {
  const skippedRows = rows.filter(({ problem }) => problem);
  const addedRows = rows.filter(({ problem }) => !problem);
  const renderRow = ({ item: { title, details, problem, warning } }) => (
    <ListRow
      leading={
        <IconCircle name={problem ? 'alert' : 'checkmark'} tone={problem ? 'danger' : 'success'} />
      }
      title={title}
      subtitle={problem ? `Not added. ${problem}` : [details, warning].filter(Boolean).join('\n')}
    />
  );
  return (
    <Screen
      title="Check before adding"
      subtitle={`${addedRows.length} to add${skippedRows.length > 0 ? `, ${skippedRows.length} left out` : ''}`}
      footer={
        <>
          <Button
            label={`Add ${formatCount(addedRows.length, noun)}`}
            isDisabled={addedRows.length === 0}
            onPress={onAccept}
          />
          <Button variant="plain" label="Start over" onPress={onCancel} />
        </>
      }
    >
      <FlatList
        data={[...skippedRows, ...addedRows]}
        renderItem={renderRow}
        keyExtractor={(_row, index) => String(index)}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { padding: spacing.lg } });

import { formatShortDate } from '@roamfold/domain/time';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Checkbox } from '../../../components/Checkbox';
import { Field } from '../../../components/form/Field';
import { Photo } from '../../../components/media/Photo';
import { Text } from '../../../components/Text';
import { useProfile } from '../../../hooks/useProfiles';
import { createStyles } from '../../../styles/theme';

const INITIAL_ENTRY_COUNT = 5;
const PAGE_SIZE = 25;

function EntryOption({ entry, ...checkboxProps }) {
  const styles = useStyles();
  const author = useProfile(entry.authorId);
  const [photoKey] = entry.photoKeys;
  return (
    <Checkbox {...checkboxProps} style={styles.option}>
      <View style={styles.texts}>
        <Text numberOfLines={2}>{entry.text || entry.placeName || 'Photos'}</Text>
        <Text variant="meta" color="textMuted" numberOfLines={1}>
          {formatShortDate(entry.takenAt.slice(0, 10))} · {author.displayName}
        </Text>
      </View>
      {photoKey && (
        <Photo mediaKey={photoKey} thumbhash={entry.thumbhashes?.[photoKey]} style={styles.photo} />
      )}
    </Checkbox>
  );
}

export function HighlightsField({ control, entries, label, hint, isSingle = false }) {
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name: 'highlights' });
  const [shownCount, setShownCount] = useState(INITIAL_ENTRY_COUNT);
  const isChosen = (entry) => field.value.some(({ id }) => id === entry.id);
  const chosenCount = entries.filter(isChosen).length;

  function chooseEntry({ tripId, id }, shouldChoose) {
    const others = isSingle ? [] : field.value.filter((locator) => locator.id !== id);
    field.onChange(shouldChoose ? [...others, { tripId, id }] : others);
  }

  return (
    <Field
      label={chosenCount > 0 ? `${label} · ${chosenCount} chosen` : label}
      hint={hint}
      error={fieldState.error?.message}
    >
      <Card style={styles.card}>
        {entries.length === 0 && (
          <Text color="textMuted" style={styles.option}>
            No journal entries to add yet.
          </Text>
        )}
        {entries.slice(0, shownCount).map((entry) => (
          <EntryOption
            key={entry.id}
            entry={entry}
            isChecked={isChosen(entry)}
            onChange={(shouldChoose) => chooseEntry(entry, shouldChoose)}
          />
        ))}
        {entries.length > shownCount && (
          <Button
            label={`Show more (${entries.length - shownCount})`}
            variant="plain"
            isCompact
            onPress={() => setShownCount(shownCount + PAGE_SIZE)}
          />
        )}
      </Card>
    </Field>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  card: { paddingVertical: spacing.sm },
  option: { paddingVertical: spacing.sm },
  texts: { flex: 1 },
  photo: { width: 52, height: 52, borderRadius: radii.sm },
}));

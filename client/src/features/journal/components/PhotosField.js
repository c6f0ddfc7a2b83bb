import { MAX_ENTRY_PHOTO_COUNT } from '@roamfold/domain/journal';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { ActivityIndicator, View } from 'react-native';
import { ActionMenu } from '../../../components/ActionMenu';
import { Banner } from '../../../components/Banner';
import { Field } from '../../../components/form/Field';
import { Photo } from '../../../components/media/Photo';
import { Stack } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import { createStyles, useTheme } from '../../../styles/theme';
import { PhotoSourceButtons } from '../../media/components/PhotoSourceButtons';

function PhotoMenu({ keys, index, onChange, onRemove, onClose }) {
  const otherKeys = keys.filter((key) => key !== keys[index]);
  const createMoveAction = (label, icon, targetIndex) => ({
    label,
    icon,
    onPress: () =>
      onChange([...otherKeys.slice(0, targetIndex), keys[index], ...otherKeys.slice(targetIndex)]),
  });

  function removePhoto() {
    onChange(otherKeys);
    onRemove(keys[index]);
  }

  return (
    <ActionMenu
      title={`Photo ${index + 1} of ${keys.length}`}
      onClose={onClose}
      actions={[
        index > 1 && createMoveAction('Move to the front', 'star-outline', 0),
        index > 0 && createMoveAction('Move earlier', 'arrow-back', index - 1),
        index < keys.length - 1 && createMoveAction('Move later', 'arrow-forward', index + 1),
        { label: 'Remove', icon: 'trash-outline', isDestructive: true, onPress: removePhoto },
      ]}
    />
  );
}

/** Takes the results of `useEntryForm` and `useEntryPhotos`. */
export function PhotosField({ form, choosePhotos, pendingCount, problems }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control: form.control, name: 'photoKeys' });
  const { value: keys, onChange } = field;
  const [menuIndex, setMenuIndex] = useState(null);

  return (
    <Field
      label={keys.length > 0 ? `Photos · ${keys.length} of ${MAX_ENTRY_PHOTO_COUNT}` : 'Photos'}
      hint={keys.length > 0 && 'Tap a photo to move or remove it.'}
      error={fieldState.error?.message}
    >
      <Stack gap="sm">
        {keys.length + pendingCount > 0 && (
          <View style={styles.tiles}>
            {keys.map((key, index) => (
              <Touchable
                key={key}
                label={`Move or remove photo ${index + 1}`}
                onPress={() => setMenuIndex(index)}
                style={styles.cell}
              >
                <Photo mediaKey={key} style={styles.tile} />
              </Touchable>
            ))}
            {Array.from({ length: pendingCount }, (_, index) => (
              <View key={index} style={styles.cell}>
                <ActivityIndicator
                  aria-label="Preparing a photo"
                  color={colors.primary}
                  style={styles.tile}
                />
              </View>
            ))}
          </View>
        )}
        {problems.length > 0 && <Banner tone="danger" message={problems.join('\n')} />}
        <PhotoSourceButtons onSelect={choosePhotos} isDisabled={pendingCount > 0} />
      </Stack>
      {menuIndex !== null && (
        <PhotoMenu
          keys={keys}
          index={menuIndex}
          onChange={onChange}
          onRemove={form.discardPhoto}
          onClose={() => setMenuIndex(null)}
        />
      )}
    </Field>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  tiles: { margin: -3, flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '25%', padding: 3 },
  tile: { aspectRatio: 1, borderRadius: radii.sm, backgroundColor: colors.surfaceMuted },
}));

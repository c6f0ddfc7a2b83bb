import { useController, useWatch } from 'react-hook-form';
import { ActivityIndicator, FlatList } from 'react-native';
import { Field } from '../../../components/form/Field';
import { Icon } from '../../../components/Icon';
import { Photo } from '../../../components/media/Photo';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles } from '../../../styles/theme';

function TileLabel({ icon, label }) {
  return (
    <>
      <Icon name={icon} size={22} color="primary" />
      <Text variant="caption" color="primary">
        {label}
      </Text>
    </>
  );
}

/** Chooses the map, one of `listCoverKeys(draft)`, or a new photo from `usePhotoUpload`. */
export function PostCoverField({ control, listCoverKeys, pickPhoto, isBusy }) {
  const styles = useStyles();
  const { field: coverField } = useController({ control, name: 'coverKey' });
  const { field: uploadField } = useController({ control, name: 'uploadedCoverKey' });
  const highlights = useWatch({ control, name: 'highlights' });
  const coverKeys = [null, ...listCoverKeys({ highlights, uploadedCoverKey: uploadField.value })];
  const selectedKey = coverKeys.includes(coverField.value) ? coverField.value : null;

  async function uploadCover() {
    const key = await pickPhoto();
    if (!key) return;
    uploadField.onChange(key);
    coverField.onChange(key);
  }

  function renderOption({ item: { coverKey }, index }) {
    const isSelected = coverKey === selectedKey;
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        label={coverKey ? `Cover photo ${index}` : 'Map cover'}
        onPress={() => coverField.onChange(coverKey)}
        style={[styles.tile, isSelected && styles.selected]}
      >
        {coverKey ? (
          <Photo mediaKey={coverKey} style={styles.photo} />
        ) : (
          <TileLabel icon="map-outline" label="Map" />
        )}
      </Touchable>
    );
  }

  return (
    <Field label="Cover">
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        data={coverKeys.map((coverKey) => ({ key: coverKey ?? 'map', coverKey }))}
        renderItem={renderOption}
        windowSize={5}
        ListHeaderComponent={
          <Touchable
            label="Upload a cover"
            isDisabled={isBusy}
            onPress={uploadCover}
            style={styles.tile}
          >
            {isBusy ? <ActivityIndicator aria-hidden /> : <TileLabel icon="add" label="Upload" />}
          </Touchable>
        }
      />
    </Field>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  tile: {
    width: 92,
    height: 72,
    marginRight: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 3,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  selected: { borderColor: colors.accent },
  photo: { position: 'absolute', inset: 0 },
}));

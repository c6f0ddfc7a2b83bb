import {
  EMPTY_GUIDE_SECTION,
  MAX_GUIDE_SECTION_COUNT,
  MAX_SECTION_PHOTO_COUNT,
} from '@roamfold/domain/templates';
import { useController, useFieldArray } from 'react-hook-form';
import { Button, IconButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { confirmAction } from '../../../components/Dialog';
import { TextField } from '../../../components/form/fields';
import { Photo } from '../../../components/media/Photo';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { createStyles } from '../../../styles/theme';
import { usePhotoUpload } from '../../media/hooks/useSinglePhoto';

const REMOVAL_CONFIRMATION = {
  title: 'Remove this section?',
  message: 'Its text and photos go with it.',
  confirmLabel: 'Remove',
  isDestructive: true,
};

function SectionPhotos({ control, name, isUploading, onUploadingChange }) {
  const styles = useStyles();
  const { value: photos, onChange } = useController({ control, name }).field;
  const { pickPhoto, isBusy } = usePhotoUpload();

  async function addPhoto() {
    onUploadingChange(true);
    const key = await pickPhoto();
    if (key) onChange([...photos, { key }]);
    onUploadingChange(false);
  }

  return (
    <Row style={styles.photos}>
      {photos.map(({ key, thumbhash }, index) => (
        <Photo key={key} mediaKey={key} thumbhash={thumbhash} style={styles.photo}>
          <IconButton
            icon="close"
            label={`Remove photo ${index + 1}`}
            color="onImage"
            isDisabled={isUploading}
            onPress={() => onChange(photos.filter((photo) => photo.key !== key))}
            style={styles.removeButton}
          />
        </Photo>
      ))}
      {photos.length < MAX_SECTION_PHOTO_COUNT && (
        <Button
          label="Add photo"
          icon="image-outline"
          variant="secondary"
          isCompact
          isLoading={isBusy}
          isDisabled={isUploading}
          onPress={addPhoto}
        />
      )}
    </Row>
  );
}

/** An upload ends in the section of its index, so the order is fixed while `isUploading`. */
export function GuideFields({ control, isUploading, onUploadingChange }) {
  const styles = useStyles();
  const { fields, append, remove, swap } = useFieldArray({ control, name: 'sections' });

  return (
    <>
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <Stack gap="md">
            <Row gap="xs">
              <Text variant="card" style={styles.heading}>
                Section {index + 1}
              </Text>
              {index > 0 && (
                <IconButton
                  icon="arrow-up"
                  label={`Move section ${index + 1} up`}
                  isDisabled={isUploading}
                  onPress={() => swap(index, index - 1)}
                />
              )}
              {fields.length > 1 && (
                <IconButton
                  icon="trash-outline"
                  label={`Remove section ${index + 1}`}
                  isDisabled={isUploading}
                  onPress={async () => (await confirmAction(REMOVAL_CONFIRMATION)) && remove(index)}
                />
              )}
            </Row>
            <TextField
              control={control}
              name={`sections.${index}.heading`}
              label="Heading (optional)"
              placeholder="Where to eat"
            />
            <TextField control={control} name={`sections.${index}.text`} label="Text" multiline />
            <SectionPhotos
              control={control}
              name={`sections.${index}.photos`}
              isUploading={isUploading}
              onUploadingChange={onUploadingChange}
            />
          </Stack>
        </Card>
      ))}
      {fields.length < MAX_GUIDE_SECTION_COUNT && (
        <Button
          label="Add section"
          icon="add"
          variant="secondary"
          onPress={() => append(EMPTY_GUIDE_SECTION)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  heading: { flex: 1 },
  photos: { flexWrap: 'wrap' },
  photo: { width: 120, height: 96, borderRadius: radii.md, overflow: 'hidden' },
  removeButton: { alignSelf: 'flex-end', backgroundColor: colors.imageScrim },
}));

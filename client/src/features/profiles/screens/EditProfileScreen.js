import { MAX_BIO_LENGTH, profileFieldsSchema } from '@roamfold/domain/social';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { SwitchField, TextField } from '../../../components/form/fields';
import { FormScreen } from '../../../components/form/FormScreen';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { Stack } from '../../../components/Stack';
import { useAccount } from '../../../hooks/useAccount';
import { useSession } from '../../../store/SessionProvider';
import { PhotoSourceButtons } from '../../media/components/PhotoSourceButtons';
import { usePhotoUpload } from '../../media/hooks/useSinglePhoto';
import { PersonAvatar } from '../../social/components/PersonAvatar';
import { useActionCaller } from '../../social/hooks/useSocialAction';

function AvatarField({ control, profile, pickPhoto, isBusy }) {
  const { field } = useController({ control, name: 'avatarKey' });

  async function chooseAvatar(source) {
    const key = await pickPhoto(source);
    if (key) field.onChange(key);
  }

  return (
    <Stack gap="md" style={styles.avatar}>
      <PersonAvatar person={{ ...profile, avatarKey: field.value }} size={104} />
      <PhotoSourceButtons onSelect={chooseAvatar} isDisabled={isBusy}>
        {(field.value || isBusy) && (
          <Button
            label={isBusy ? 'Uploading' : 'Remove'}
            variant="plain"
            isCompact
            isLoading={isBusy}
            onPress={() => field.onChange(null)}
          />
        )}
      </PhotoSourceButtons>
    </Stack>
  );
}

export function EditProfileScreen({ navigation }) {
  const { profile } = useAccount();
  const { profiles } = useSession();
  const callAction = useActionCaller();
  const upload = usePhotoUpload();
  const form = useSchemaForm({
    schema: profileFieldsSchema,
    defaultValues: profileFieldsSchema.parse(profile),
    async onSubmit(fields) {
      await callAction('updateProfile', fields);
      profiles.storeProfiles([{ ...profile, ...fields }]);
      navigation.goBack();
    },
  });
  const { control } = form;
  const bio = useWatch({ control, name: 'bio' });
  return (
    <FormScreen
      form={form}
      isSubmitDisabled={upload.isBusy}
      title="Edit profile"
      subtitle={`@${profile.handle}`}
    >
      <AvatarField control={control} profile={profile} {...upload} />
      <TextField control={control} name="displayName" label="Display name" autoComplete="name" />
      <TextField
        control={control}
        name="bio"
        label="Bio"
        placeholder="How do you like to travel?"
        hint={`${bio.length} of ${MAX_BIO_LENGTH} characters`}
        multiline
      />
      <Card>
        <SwitchField
          control={control}
          name="shouldApproveFollowers"
          label="Approve followers"
          hint="New followers need your approval. Posts for everyone stay public."
        />
      </Card>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center' },
});

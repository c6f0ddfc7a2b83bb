import { INVITE_CODE_LENGTH, inviteCodeSchema } from '@roamfold/domain/invites';
import { z } from 'zod/v3';
import { TextField } from '../../components/form/fields';
import { FormScreen } from '../../components/form/FormScreen';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { useServices } from '../../hooks/useServices';

const formSchema = z.object({ code: inviteCodeSchema });

export function JoinTripScreen({ route, navigation }) {
  const { backend } = useServices();
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: { code: route.params?.code ?? '' },
    errorFields: { 'invite-code-unknown': 'code' },
    async onSubmit({ code }) {
      const { tripId } = await backend.call('joinTrip', { code });
      navigation.replace('TripHub', { tripId });
    },
  });
  return (
    <FormScreen form={form} title="Join a trip" submitLabel="Join trip">
      <TextField
        control={form.control}
        name="code"
        label="Invite code"
        hint={`Ask someone on the trip for its ${INVITE_CODE_LENGTH}-character code.`}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}

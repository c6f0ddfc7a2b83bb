import { skipToken } from '@reduxjs/toolkit/query/react';
import { INVITE_CODE_LENGTH, inviteCodeSchema } from '@roamfold/domain/invites';
import { formatCount } from '@roamfold/domain/text';
import { useWatch } from 'react-hook-form';
import { z } from 'zod/v3';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { TextField } from '../../../components/form/fields';
import { FormScreen } from '../../../components/form/FormScreen';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { EmptyState, OfflineState, Skeleton } from '../../../components/States';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServices } from '../../../hooks/useServices';
import { getErrorMessage } from '../../../services/errorMessages';
import { TripPreview } from '../components/TripPreview';
import { useInvitePreviewQuery } from '../invitesApi';

const formSchema = z.object({ code: inviteCodeSchema });

function JoinTripForm({ linkedCode, navigation }) {
  const { backend } = useServices();
  const isOnline = useIsOnline();
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: { code: linkedCode },
    errorFields: { 'invite-code-unknown': 'code' },
    async onSubmit({ code }) {
      const { tripId } = await backend.call('joinTrip', { code });
      navigation.replace('TripHub', { tripId });
    },
  });
  const { data: code } = inviteCodeSchema.safeParse(
    useWatch({ control: form.control, name: 'code' }),
  );
  const { currentData: invite, error, isFetching } = useInvitePreviewQuery(code ?? skipToken);
  const hasFormError = Boolean(form.submitError ?? form.formState.errors.code);
  const shouldShowError = isOnline && Boolean(code && error) && !isFetching && !hasFormError;

  return (
    <FormScreen
      form={form}
      title="Join a trip"
      submitLabel={invite?.isMember ? 'Open trip' : 'Join trip'}
    >
      <TextField
        control={form.control}
        name="code"
        label="Invite code"
        hint={!invite && `Ask someone on the trip for its ${INVITE_CODE_LENGTH}-character code.`}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      {!isOnline && !invite && <OfflineState message="Joining a trip needs a connection." />}
      {isOnline && !code && (
        <EmptyState
          icon="people-outline"
          tone="teal"
          title="Plan it together"
          message="Enter the code to see the trip before you join it."
        />
      )}
      {isFetching && !invite && <Skeleton height={96} />}
      {shouldShowError && <Banner tone="danger" message={getErrorMessage(error)} />}
      {invite && (
        <Card>
          <TripPreview
            tripPreview={invite.tripPreview}
            hostId={invite.ownerId}
            describeHost={(name) => `${name}’s trip · ${formatCount(invite.memberCount, 'member')}`}
          />
        </Card>
      )}
    </FormScreen>
  );
}

/** A second link that arrives while the screen is open starts the form again with its code. */
export function JoinTripScreen({ route, navigation }) {
  const linkedCode = route.params?.code ?? '';
  return <JoinTripForm key={linkedCode} linkedCode={linkedCode} navigation={navigation} />;
}

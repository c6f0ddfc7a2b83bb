import { handleSchema } from '@roamfold/domain/accounts';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod/v3';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DiscardGuard } from '../../../components/form/DiscardGuard';
import { TextField } from '../../../components/form/fields';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { ListRow } from '../../../components/ListRow';
import { Stack } from '../../../components/Stack';
import { useServerAction } from '../../../components/useServerAction';
import { useServices } from '../../../hooks/useServices';
import { useSession } from '../../../store/SessionProvider';
import { useTripMember } from '../../tripData/hooks/useTripMembers';
import { useTripInvitations } from '../hooks/useTripInvitations';

const formSchema = z.object({ handle: handleSchema });

function InviteeAction({ trip, invitee: { userId, name } }) {
  const isInvited = useTripInvitations(trip.id).some(({ recipientId }) => recipientId === userId);
  const { runAction, isRunning } = useServerAction();
  if (trip.memberIds.includes(userId)) return <Badge label="On the trip" />;
  if (isInvited) return <Badge tone="success" icon="checkmark" label="Invited" />;
  return (
    <Button
      variant="primary"
      isCompact
      label="Invite"
      accessibilityLabel={`Invite ${name}`}
      isLoading={isRunning}
      onPress={() => runAction('sendInvitation', { tripId: trip.id, recipientId: userId })}
    />
  );
}

export function InviteByHandle({ trip }) {
  const { backend } = useServices();
  const { profiles } = useSession();
  const [inviteeId, setInviteeId] = useState(null);
  const invitee = useTripMember(trip, inviteeId);
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: { handle: '' },
    errorFields: { 'invitee-unknown': 'handle' },
    async onSubmit(input) {
      setInviteeId(null);
      const user = await backend.call('findInvitee', input);
      profiles.storeProfiles([user]);
      setInviteeId(user.id);
    },
  });
  const typedHandle = handleSchema.safeParse(useWatch({ control: form.control, name: 'handle' }));
  const isLookedUp =
    typedHandle.success && typedHandle.data.toLowerCase() === invitee?.handle?.toLowerCase();
  return (
    <Card>
      <DiscardGuard isDirty={form.isDirty && !isLookedUp} />
      <Stack gap="sm">
        <TextField
          control={form.control}
          name="handle"
          label="Invite by handle"
          icon="at"
          placeholder="handle"
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint="search"
          onSubmitEditing={form.submit}
          trailing={
            <Button
              variant="plain"
              isCompact
              label="Find"
              isLoading={form.isSubmitting}
              onPress={form.submit}
            />
          }
        />
        {form.submitError && <Banner tone="danger" message={form.submitError} />}
        {invitee && (
          <ListRow
            leading={<Avatar {...invitee} />}
            title={invitee.name}
            subtitle={`@${invitee.handle}`}
            trailing={<InviteeAction trip={trip} invitee={invitee} />}
          />
        )}
      </Stack>
    </Card>
  );
}

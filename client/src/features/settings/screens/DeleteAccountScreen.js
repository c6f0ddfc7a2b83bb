import { formatCount } from '@roamfold/domain/text';
import { Banner } from '../../../components/Banner';
import { DiscardGuard } from '../../../components/form/DiscardGuard';
import { SwitchField } from '../../../components/form/fields';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { SettingsGroup } from '../../../components/SettingsGroup';
import { SkeletonList } from '../../../components/States';
import { Text } from '../../../components/Text';
import { useAccount } from '../../../hooks/useAccount';
import { PasswordField } from '../../accounts/components/credentialFields';
import { useTrips } from '../../tripData/hooks/useTrips';
import { useAccountDeletionForm } from '../hooks/useAccountDeletionForm';

export function DeleteAccountScreen({ navigation }) {
  const { userId } = useAccount();
  const { trips, isLoading } = useTrips();
  const { form, isAppleAccount } = useAccountDeletionForm();
  const ownedTrips = trips.filter((trip) => trip.ownerId === userId && trip.memberIds.length > 1);
  // The parts of a journey have one owner, so they share a row.
  const groupTrips = [
    ...new Map(ownedTrips.map((trip) => [trip.journeyId ?? trip.id, trip])).values(),
  ];
  return (
    <Screen title="Delete account" isScrollable>
      <DiscardGuard isDirty={form.isDirty} />
      <Banner
        tone="danger"
        title="This can’t be undone"
        message="Your profile, the trips you own and your posts, templates, likes, comments and follows are deleted, with their photos."
      />
      {isLoading && <SkeletonList rowCount={1} />}
      {groupTrips.length > 0 && (
        <SettingsGroup title="Group trips that will be deleted for everyone">
          {groupTrips.map(({ id, title, memberIds }) => (
            <ListRow
              key={id}
              title={title}
              subtitle={`${formatCount(memberIds.length, 'member')} · Choose a new owner`}
              hasChevron
              onPress={() => navigation.navigate('Members', { tripId: id })}
            />
          ))}
        </SettingsGroup>
      )}
      <SettingsGroup title="In other people’s trips">
        <SwitchField
          control={form.control}
          name="shouldDeleteJournalEntries"
          label="Delete my journal entries"
          hint="What you leave there is shown as “Former member”. Private entries and lists are always deleted."
        />
      </SettingsGroup>
      {isAppleAccount ? (
        <Text color="textMuted">Apple will ask you to confirm that it’s you.</Text>
      ) : (
        <PasswordField
          control={form.control}
          autoComplete="current-password"
          hint="To confirm that it’s you."
          enterKeyHint="done"
        />
      )}
      <SubmitButton form={form} label="Delete my account" variant="danger" isDisabled={isLoading} />
    </Screen>
  );
}

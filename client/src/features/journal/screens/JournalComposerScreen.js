import { findLegOnDate } from '@roamfold/domain/bookings';
import { MAX_ENTRY_TEXT_LENGTH } from '@roamfold/domain/journal';
import { formatCount } from '@roamfold/domain/text';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { confirmDiscard } from '../../../components/Dialog';
import { ChoiceField, DateField, TextField, TimeField } from '../../../components/form/fields';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { Screen } from '../../../components/Screen';
import { Row } from '../../../components/Stack';
import { useSession } from '../../../store/SessionProvider';
import { selectHasStorageFailure } from '../../../sync/selectors';
import { StorageBanner } from '../../syncStatus/components/StorageBanner';
import { createTripScreen } from '../../tripData/createTripScreen';
import { useItineraryDays, useTrip } from '../../tripData/hooks/useTrip';
import { EntryPlaceField } from '../components/EntryPlaceField';
import { MissingEntryScreen } from '../components/MissingEntryScreen';
import { PhotosField } from '../components/PhotosField';
import { createDraft, getDraftKey, getVisibilityKey } from '../drafts';
import { useEntryForm } from '../hooks/useEntryForm';
import { useEntryPhotos } from '../hooks/useEntryPhotos';
import { useJournalEntry } from '../hooks/useJournal';
import { listVisibilityOptions } from '../journalTexts';

const COUNTDOWN_CHARACTER_COUNT = 500;

function EntryTextField({ control }) {
  const remainingCount = MAX_ENTRY_TEXT_LENGTH - useWatch({ control, name: 'text' }).length;
  const countText = formatCount(Math.abs(remainingCount), 'character');
  return (
    <TextField
      multiline
      control={control}
      name="text"
      label="Your story"
      placeholder="What do you want to remember?"
      hint={
        remainingCount < COUNTDOWN_CHARACTER_COUNT &&
        `${countText} ${remainingCount < 0 ? 'too many' : 'left'}`
      }
      inputStyle={styles.text}
    />
  );
}

function EntryForm({ trip, draft, isBaseDeleted, onFinish }) {
  const form = useEntryForm({ trip, draft, isBaseDeleted, onFinish });
  const { control } = form;
  const photos = useEntryPhotos(form, draft);
  const [date, visibility] = useWatch({ control, name: ['date', 'visibility'] });
  const hasDraft = useSelector((state) => Boolean(state.deviceValues[getDraftKey(draft.params)]));
  const hasStorageFailure = useSelector(selectHasStorageFailure);
  const options = listVisibilityOptions(trip, draft.initialValues.visibility);
  const discardDraft = async () => (await confirmDiscard()) && form.discardDraft();
  return (
    <Screen
      isScrollable
      title={draft.baseEntry ? 'Edit entry' : 'New entry'}
      subtitle={hasDraft && !hasStorageFailure ? 'Draft saved on this device' : trip.title}
      actions={
        hasDraft && <Button isCompact variant="plain" label="Discard" onPress={discardDraft} />
      }
      footer={<SubmitButton form={form} label="Save entry" isDisabled={photos.pendingCount > 0} />}
    >
      <StorageBanner />
      <EntryTextField control={control} />
      <PhotosField form={form} {...photos} />
      <EntryPlaceField control={control} near={findLegOnDate(trip, date)} />
      <Row gap="md" align="flex-start">
        <DateField control={control} name="date" label="Date" style={styles.date} />
        <TimeField control={control} name="time" label="Local time" style={styles.time} />
      </Row>
      <ChoiceField
        control={control}
        name="visibility"
        label="Who can see it"
        options={options}
        hint={options.find(({ value }) => value === visibility).hint}
      />
    </Screen>
  );
}

/** Leaving needs no confirmation, because the draft stays and the journal offers to continue it. */
function Composer({ tripId, entryId, itemId, navigation }) {
  const { deviceValues } = useSession();
  const trip = useTrip(tripId);
  const days = useItineraryDays(tripId);
  const { entry, isMissing } = useJournalEntry(tripId, entryId);
  const params = { tripId, entryId, itemId };
  const [draft, setDraft] = useState(() => deviceValues.getValue(getDraftKey(params)));
  if (!draft && (entry || !entryId)) {
    const visibility = deviceValues.getValue(getVisibilityKey(tripId));
    setDraft(createDraft({ params, trip, days, entry, visibility }));
  }
  if (!draft) return <MissingEntryScreen isMissing={isMissing} />;
  return (
    <EntryForm trip={trip} draft={draft} isBaseDeleted={isMissing} onFinish={navigation.goBack} />
  );
}

export const JournalComposerScreen = createTripScreen('Journal entry', Composer);

const styles = StyleSheet.create({
  text: { minHeight: 150, lineHeight: 23, fieldSizing: 'content' },
  date: { flex: 3, minWidth: 0 },
  time: { flex: 2 },
});

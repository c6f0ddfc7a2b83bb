import { useMemo, useState } from 'react';
import { Screen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useItemSheets } from '../../itinerary/hooks/useItemSheets';
import { createTripScreen } from '../../tripData/createTripScreen';
import { useItineraryDays, useTrip } from '../../tripData/hooks/useTrip';
import { AnswerSummary } from '../components/AnswerSummary';
import { IdeaList } from '../components/IdeaList';
import { useIdeasDay } from '../hooks/useIdeasDay';

const TABS = [
  { value: 'ideas', label: 'All ideas' },
  { value: 'summary', label: 'Summary' },
];

function Ideas({ tripId }) {
  const trip = useTrip(tripId);
  const ideasDay = useIdeasDay(tripId);
  const scheduledDays = useItineraryDays(tripId);
  const days = useMemo(() => [ideasDay, ...scheduledDays], [ideasDay, scheduledDays]);
  const { sheets, openItem, openNewItemForm } = useItemSheets(tripId, days);
  const [tab, setTab] = useState('ideas');
  const isGroup = trip.memberIds.length > 1;
  return (
    <Screen
      title="Ideas"
      subtitle={trip.title}
      headerContent={
        isGroup && <SegmentedControl label="View" options={TABS} value={tab} onChange={setTab} />
      }
    >
      {isGroup && tab === 'summary' ? (
        <AnswerSummary trip={trip} days={days} onSelectItem={openItem} />
      ) : (
        <IdeaList
          trip={trip}
          ideas={ideasDay.items}
          onSelectItem={openItem}
          onAddIdea={() => openNewItemForm(ideasDay)}
        />
      )}
      {sheets}
    </Screen>
  );
}

export const IdeasScreen = createTripScreen('Ideas', Ideas);

import { listTemplateItems, removeTemplateCodes } from '@roamfold/domain/templates';
import { formatCount } from '@roamfold/domain/text';
import { useState } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { usePackingEditor } from '../../packing/hooks/usePackingEditor';
import { UpcomingTripList } from '../../posts/components/UpcomingTripList';
import { LoadState } from '../../social/components/LoadState';
import { useItineraryAddition } from '../../tripData/hooks/useItineraryAddition';
import { useOpenTrip, useTrip } from '../../tripData/hooks/useTrip';
import { attemptEdit } from '../../tripData/hooks/useTripEditor';
import { useTemplate } from '../hooks/useTemplates';

function ApplyOptions({ tripId, template, onDone }) {
  const { title, dayIds } = useTrip(tripId);
  const addDays = useItineraryAddition(tripId);
  const { addItems } = usePackingEditor(tripId);
  const { kind, dayCount, sections } = template;
  const isPacking = kind === 'packing';
  const laterItems = listTemplateItems({
    sections: sections.filter(({ dayNumber }) => dayNumber > dayIds.length),
  });

  function describeOutcome() {
    if (isPacking) return 'What is already on the shared list isn’t added twice.';
    if (dayCount === dayIds.length) return 'Each day goes to the same day of the trip.';
    const outcome = laterItems.length
      ? `, which leaves out ${formatCount(laterItems.length, 'item')}. Lengthen the trip first to get everything.`
      : '. It is filled from day 1.';
    return `The template has ${formatCount(dayCount, 'day')} and the trip has ${dayIds.length}${outcome}`;
  }

  function applyTemplate(shouldReplace) {
    const content = removeTemplateCodes(template);
    const days = content.sections.map(({ dayNumber, items }) => ({
      dayId: dayIds[dayNumber - 1],
      items,
    }));
    attemptEdit(() =>
      isPacking
        ? addItems(listTemplateItems(content), { shouldReplace })
        : addDays(days, { shouldReplace }),
    );
    onDone();
  }

  return (
    <>
      <Banner
        tone={laterItems.length ? 'accent' : 'neutral'}
        title={title}
        message={describeOutcome()}
      />
      <Button label="Add to what’s there" onPress={() => applyTemplate(false)} />
      <Button
        label={isPacking ? 'Replace the shared list' : 'Replace those days’ plans'}
        variant="secondary"
        onPress={() => applyTemplate(true)}
      />
    </>
  );
}

function OpenTripOptions({ query, ...optionProps }) {
  const isReady = useOpenTrip(optionProps.tripId) === 'ready' && optionProps.template;
  if (isReady) return <ApplyOptions {...optionProps} />;
  return <LoadState query={query} subject="This" rowCount={3} rowHeight={50} />;
}

export function ApplyTemplateSheet({ locator, onClose }) {
  const { template, query } = useTemplate(locator);
  const [trip, setTrip] = useState(null);
  return (
    <Sheet title="Add to a trip" subtitle={template?.title} onClose={onClose}>
      {trip ? (
        <OpenTripOptions tripId={trip.id} template={template} query={query} onDone={onClose} />
      ) : (
        <UpcomingTripList onSelect={setTrip} emptyMessage="Choose “Use template” to start one." />
      )}
    </Sheet>
  );
}

import { useState } from 'react';
import { Screen } from '../../../components/Screen';
import { useSession } from '../../../store/SessionProvider';
import { useJourneyParts } from '../../journeys/hooks/useJourneyParts';
import { POST_KINDS } from '../../posts/postKinds';
import { LoadState } from '../../social/components/LoadState';
import { SaveTemplateForm } from '../../templates/screens/SaveTemplateScreen';
import { createTripScreen } from '../../tripData/createTripScreen';
import { StoryForm } from '../components/StoryForm';
import { TipForm } from '../components/TipForm';
import { usePostSources } from '../hooks/usePostSources';
import { useTripSource } from '../hooks/useTripSource';

/**
 * What a trip can be published as. A form takes `{ tripId, entryId, source, postSource, kindPicker }`
 * and renders `PublishForm`. With `isOnePerTrip` it continues the trip's existing post.
 */
const PUBLISH_KINDS = [
  { kind: 'trip', component: StoryForm, isOwnerOnly: true, isOnePerTrip: true },
  { kind: 'tip', component: TipForm },
  { kind: 'template', component: SaveTemplateForm },
];

/** `postId` republishes that post, and `entryId` starts a tip from that journal entry. */
function Publish({ tripId, postId, entryId }) {
  const { userId } = useSession();
  const parts = useJourneyParts(tripId);
  const source = useTripSource(parts);
  const postSources = usePostSources(parts.map(({ id }) => id));
  const [chosenKind, setChosenKind] = useState(entryId ? 'tip' : null);
  if (!source || !postSources) {
    return (
      <Screen title="Publish">
        <LoadState query={{}} subject="Publishing" />
      </Screen>
    );
  }

  const kinds = PUBLISH_KINDS.filter(
    ({ isOwnerOnly }) => !isOwnerOnly || parts[0].ownerId === userId,
  );
  const linkedSource = postSources.find(({ id }) => id === postId);
  const activeKind = linkedSource?.kind ?? chosenKind ?? kinds[0].kind;
  const { component: Form, isOnePerTrip } = PUBLISH_KINDS.find(({ kind }) => kind === activeKind);
  const kindSource = isOnePerTrip ? postSources.find(({ kind }) => kind === activeKind) : undefined;
  const options = kinds.map(({ kind }) => ({ value: kind, label: POST_KINDS[kind].label }));
  return (
    <Form
      key={activeKind}
      tripId={tripId}
      entryId={entryId}
      source={source}
      postSource={linkedSource ?? kindSource}
      kindPicker={linkedSource ? null : { options, onChange: setChosenKind }}
    />
  );
}

export const PublishScreen = createTripScreen('Publish', Publish);

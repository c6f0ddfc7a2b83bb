import { useEffect } from 'react';
import { Banner } from '../../../components/Banner';
import { useSession } from '../../../store/SessionProvider';
import { useTrip } from '../../tripData/hooks/useTrip';
import { useTripMembers } from '../../tripData/hooks/useTripMembers';
import { usePresentUserIds } from '../hooks/usePresence';
import { describeEditors } from '../presenceTexts';

/** Goes in the form of a shared record: marks it as being edited, and names its other editors. */
export function EditingPresence({ tripId, recordId }) {
  const { presence } = useSession().engine;
  const editors = useTripMembers(useTrip(tripId), usePresentUserIds(tripId, 'recordId', recordId));

  useEffect(() => {
    presence.updateLocation(tripId, { recordId });
    return () => presence.updateLocation(tripId, { recordId: null });
  }, [presence, tripId, recordId]);

  if (editors.length === 0) return null;
  const message = `${describeEditors(editors)} this too. Changes to different fields are all kept.`;
  return <Banner tone="teal" icon="people" message={message} />;
}

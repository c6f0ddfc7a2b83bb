import { NOTIFICATION_KIND_LABELS } from '@roamfold/domain/notifications';
import { useState } from 'react';
import { Banner } from '../../../components/Banner';
import { showErrorNotice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { SettingsGroup } from '../../../components/SettingsGroup';
import { ErrorState, SkeletonList } from '../../../components/States';
import { SwitchRow } from '../../../components/SwitchRow';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServices } from '../../../hooks/useServices';
import { getErrorMessage } from '../../../services/errorMessages';
import { useSettingsDocument } from '../hooks/useSettingsDocument';

const KINDS = Object.keys(NOTIFICATION_KIND_LABELS);
const KINDS_BY_GROUP_TITLE = {
  Trips: KINDS.filter((kind) => kind.startsWith('trip')),
  'Posts and followers': KINDS.filter((kind) => !kind.startsWith('trip')),
};

export function NotificationSettingsScreen() {
  const { database } = useServices();
  const isOnline = useIsOnline();
  const { data: settings, error, path } = useSettingsDocument();
  // On a weak connection the listener reports a change only once the server has it.
  const [editedKinds, setEditedKinds] = useState(null);
  const mutedKinds = editedKinds ?? settings?.mutedNotificationKinds ?? [];

  function setKindEnabled(kind, isEnabled) {
    const otherKinds = mutedKinds.filter((mutedKind) => mutedKind !== kind);
    const mutedNotificationKinds = isEnabled ? otherKinds : [...otherKinds, kind];
    setEditedKinds(mutedNotificationKinds);
    database.setDocument(path, { mutedNotificationKinds }).catch((writeError) => {
      setEditedKinds(null);
      showErrorNotice(writeError);
    });
  }

  function renderGroups() {
    if (error) return <ErrorState message={getErrorMessage(error)} />;
    if (settings === undefined) return isOnline && <SkeletonList />;
    return Object.entries(KINDS_BY_GROUP_TITLE).map(([title, kinds]) => (
      <SettingsGroup key={title} title={title}>
        {kinds.map((kind) => (
          <SwitchRow
            key={kind}
            title={NOTIFICATION_KIND_LABELS[kind]}
            value={!mutedKinds.includes(kind)}
            isDisabled={!isOnline}
            onChange={(isEnabled) => setKindEnabled(kind, isEnabled)}
          />
        ))}
      </SettingsGroup>
    ));
  }

  return (
    <Screen title="Notification settings" isScrollable>
      {!isOnline && (
        <Banner icon="cloud-offline-outline" message="Changing notifications needs a connection." />
      )}
      {renderGroups()}
    </Screen>
  );
}

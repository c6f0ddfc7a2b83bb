import { SwitchRow } from '@roamfold/client/src/components/SwitchRow';
import { useServices } from '@roamfold/client/src/hooks/useServices';
import { useState } from 'react';

export function MediaStoreSwitches() {
  const { mediaStore } = useServices();
  const [settings, setSettings] = useState(mediaStore.getSettings);
  const changeSettings = (changes) => setSettings(mediaStore.changeSettings(changes));
  return (
    <>
      <SwitchRow
        icon="images-outline"
        title="Fake media store"
        subtitle="Photos stay on this device."
        value={settings.isFake}
        onChange={(isFake) => changeSettings({ isFake })}
      />
      <SwitchRow
        icon="alert-circle-outline"
        title="Fail photo uploads"
        value={settings.shouldFailUploads}
        onChange={(shouldFailUploads) => changeSettings({ shouldFailUploads })}
      />
    </>
  );
}

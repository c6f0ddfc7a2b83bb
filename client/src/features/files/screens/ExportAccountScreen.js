import { formatCount } from '@roamfold/domain/text';
import { useState } from 'react';
import { Banner } from '../../../components/Banner';
import { showNotice } from '../../../components/Notice';
import { ProgressBar } from '../../../components/ProgressBar';
import { Screen } from '../../../components/Screen';
import { EmptyState } from '../../../components/States';
import { Text } from '../../../components/Text';
import { saveFile } from '../../../services/files';
import { useSession } from '../../../store/SessionProvider';
import { useFileTask } from '../hooks/useFileTask';
import { writeAccountArchive } from '../writeAccountArchive';

export function ExportAccountScreen() {
  const session = useSession();
  const [progress, setProgress] = useState(null);
  const { errorMessage, isRunning, runTask } = useFileTask();

  async function writeArchive(appendBytes) {
    const missingCount = await writeAccountArchive(session, appendBytes, setProgress);
    if (missingCount > 0)
      showNotice({ message: `Left out ${formatCount(missingCount, 'photo')} not uploaded yet.` });
  }
  const exportAccount = () =>
    runTask(() => saveFile('Roamfold.zip', 'application/zip', writeArchive));

  return (
    <Screen title="Export my data" isScrollable>
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      <EmptyState
        icon="download-outline"
        title="Take it all with you"
        message="One zip file with your profile, trips, journals, posts, templates and photos. It includes confirmation codes and private entries, so keep it safe."
        action={{ label: 'Export', isLoading: isRunning, onPress: exportAccount }}
      />
      {isRunning && progress && (
        <>
          <Text color="textMuted" align="center">
            {progress.label}: {progress.value + 1} of {progress.max}
          </Text>
          <ProgressBar {...progress} />
        </>
      )}
    </Screen>
  );
}

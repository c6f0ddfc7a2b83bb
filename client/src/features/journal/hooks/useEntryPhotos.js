import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { ENTRY_PHOTO_LIMIT_MESSAGE, MAX_ENTRY_PHOTO_COUNT } from '@roamfold/domain/journal';
import { formatCount } from '@roamfold/domain/text';
import { useState } from 'react';
import { confirmAction } from '../../../components/Dialog';
import { showNotice } from '../../../components/Notice';
import { useSession } from '../../../store/SessionProvider';
import { pickPhotos } from '../../media/pickPhotos';
import { namePosition } from '../namePosition';

/** Fills in what the photo knows and the user has not set, and offers to take that back. */
async function proposeFromPhoto(form, initialValues, { takenAt, position }) {
  const photoPlace = position && (await namePosition(position));
  const { date, time, place } = form.getValues();
  const hasTime = takenAt && date === initialValues.date && time === initialValues.time;
  const hasPlace = photoPlace && !place;
  if (!hasTime && !hasPlace) return;
  const setValues = (values) => Object.entries(values).forEach((entry) => form.setValue(...entry));
  if (hasTime) setValues({ date: takenAt.slice(0, 10), time: takenAt.slice(11) });
  if (hasPlace) setValues({ place: photoPlace });
  const subject = [hasTime && 'time', hasPlace && 'place'].filter(Boolean).join(' and ');
  showNotice({
    message: `Used the photo’s ${subject}`,
    action: { label: 'Undo', onPress: () => setValues({ date, time, place }) },
  });
}

/** A photo joins the draft only once it is prepared, and a camera photo has no other copy. */
function useLeaveConfirmation(hasPendingPhotos) {
  const navigation = useNavigation();
  usePreventRemove(hasPendingPhotos, async ({ data }) => {
    const isConfirmed = await confirmAction({
      title: 'Photos are still being added',
      message: 'If you leave now, they won’t be in your draft.',
      confirmLabel: 'Leave anyway',
      cancelLabel: 'Wait',
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}

/** Adds photos to the entry `form`. `problems` name the files of the last choice that were refused. */
export function useEntryPhotos(form, draft) {
  const { media, userId } = useSession();
  const [pendingCount, setPendingCount] = useState(0);
  const [problems, setProblems] = useState([]);
  useLeaveConfirmation(pendingCount > 0);

  async function addPhoto(photo) {
    await media.stagePhoto(photo);
    form.setValue('photoKeys', [...form.getValues('photoKeys'), photo.key]);
    form.clearErrors('text');
    setPendingCount((count) => Math.max(count - 1, 0));
    if (!draft.baseEntry) await proposeFromPhoto(form, draft.initialValues, photo);
  }

  async function choosePhotos(source) {
    const maxCount = MAX_ENTRY_PHOTO_COUNT - form.getValues('photoKeys').length;
    setProblems(maxCount > 0 ? [] : [ENTRY_PHOTO_LIMIT_MESSAGE]);
    if (maxCount <= 0) return;
    const { problems: fileProblems, excessCount } = await pickPhotos({
      source,
      userId,
      maxCount,
      onChosen: setPendingCount,
      onPhoto: addPhoto,
    });
    const limitProblem = `${ENTRY_PHOTO_LIMIT_MESSAGE} We left out ${formatCount(excessCount, 'photo')}.`;
    setProblems(excessCount > 0 ? [...fileProblems, limitProblem] : fileProblems);
    setPendingCount(0);
  }

  return { choosePhotos, pendingCount, problems };
}

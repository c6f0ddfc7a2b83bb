import { getAnswer, MAX_ANSWER_REASON_LENGTH } from '@roamfold/domain/answers';
import { useEffect, useEffectEvent, useState } from 'react';
import { Field } from '../../../components/form/Field';
import { TextInput } from '../../../components/form/TextInput';
import { Stack } from '../../../components/Stack';
import { useAccount } from '../../../hooks/useAccount';
import { useSetAnswer } from '../hooks/useSetAnswer';
import { AnswerPicker } from './AnswerPicker';

const LIMIT_HINT = `A reason can have up to ${MAX_ANSWER_REASON_LENGTH} characters.`;

/** There is no Save button: a reason is saved when its field loses focus or the sheet closes. */
export function OwnAnswerField({ tripId, item }) {
  const answer = getAnswer(item, useAccount().userId);
  const setAnswer = useSetAnswer(tripId);
  const [draftReason, setDraftReason] = useState(null);
  const savedReason = answer?.reason ?? '';
  const reason = draftReason ?? savedReason;

  function saveAnswer(choice) {
    if (setAnswer(item, { choice, reason })) setDraftReason(choice ? null : reason);
  }

  function saveReason() {
    if (answer && reason.trim() !== savedReason) saveAnswer(answer.choice);
  }

  const saveOnUnmount = useEffectEvent(saveReason);
  useEffect(() => () => saveOnUnmount(), []);

  return (
    <Field label="Your view" hint={reason.length === MAX_ANSWER_REASON_LENGTH && LIMIT_HINT}>
      <Stack gap="sm">
        <AnswerPicker label="Your view" value={answer?.choice} onChange={saveAnswer} />
        {answer && (
          <TextInput
            label="Reason"
            placeholder="Add a reason (optional)"
            value={reason}
            maxLength={MAX_ANSWER_REASON_LENGTH}
            enterKeyHint="done"
            onChangeText={setDraftReason}
            onBlur={saveReason}
          />
        )}
      </Stack>
    </Field>
  );
}

import { commentTextSchema, getMentionQuery } from '@roamfold/domain/mentions';
import { useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { Platform, StyleSheet } from 'react-native';
import { z } from 'zod/v3';
import { useSession } from '../../store/SessionProvider';
import { sizes } from '../../styles/tokens';
import { COMMENT_DRAFT_KEY_PREFIX } from '../../sync/draftState';
import { IconButton } from '../Button';
import { Field } from '../form/Field';
import { TextInput } from '../form/TextInput';
import { useSchemaForm } from '../form/useSchemaForm';
import { Row, Stack } from '../Stack';
import { MentionSuggestions } from './MentionSuggestions';

const INPUT_HEIGHT = sizes.control - 2;
const MAX_INPUT_HEIGHT = 120;
const formSchema = z.object({ text: commentTextSchema });

/**
 * A comment box. `onSubmit` receives the text as typed; if it throws or rejects, the text stays and
 * the reason shows. Unsent text is kept on the device under `draftKey`; give the component a new
 * React key when that changes. `people` (`{ userId, name, handle }`) are suggested after an `@`.
 */
export function CommentComposer({
  draftKey,
  people = [],
  initialText = '',
  label = 'Comment',
  submitLabel = 'Send',
  onSubmit,
  ...inputProps
}) {
  const { deviceValues } = useSession();
  const storageKey = COMMENT_DRAFT_KEY_PREFIX + draftKey;
  const inputRef = useRef(null);
  const [cursorIndex, setCursorIndex] = useState(0);
  const [contentHeight, setContentHeight] = useState(INPUT_HEIGHT);
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: { text: deviceValues.getValue(storageKey) ?? initialText },
    async onSubmit(values) {
      await onSubmit(values.text);
      // Text typed while the request was in flight is kept.
      const remainingText = form.getValues('text').replace(values.text, '').trimStart();
      deviceValues.setValue(storageKey, remainingText || null);
      form.reset({ text: remainingText });
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'text' });
  const text = field.value;
  const mentionQuery = getMentionQuery(text.slice(0, cursorIndex));

  function changeText(nextText) {
    const trailingLength = Math.max(text.length - cursorIndex, 0);
    setCursorIndex(nextText.length - trailingLength);
    field.onChange(nextText);
    deviceValues.setValue(storageKey, nextText || null);
  }

  function insertMention({ handle }) {
    const textBeforeQuery = text.slice(0, cursorIndex - mentionQuery.length);
    changeText(`${textBeforeQuery}${handle} ${text.slice(cursorIndex)}`);
    inputRef.current.focus();
  }

  return (
    <Stack gap="sm">
      {mentionQuery !== null && (
        <MentionSuggestions people={people} query={mentionQuery} onSelect={insertMention} />
      )}
      <Field error={text.trim() && (fieldState.error?.message ?? form.submitError)}>
        <Row align="flex-end">
          <TextInput
            ref={inputRef}
            label={label}
            placeholder="Add a comment"
            multiline
            value={text}
            hasError={fieldState.invalid && Boolean(text.trim())}
            onChangeText={changeText}
            onSelectionChange={({ nativeEvent }) => setCursorIndex(nativeEvent.selection.end)}
            onContentSizeChange={(event) => setContentHeight(event.nativeEvent.contentSize.height)}
            style={styles.box}

            // A phone's input grows by itself, and iOS reports no content size at a fixed height.
            inputStyle={[
              styles.input,
              Platform.OS === 'web' && { height: text ? contentHeight : INPUT_HEIGHT },
            ]}
            {...inputProps}
          />
          <IconButton
            variant="accent"
            icon="arrow-up"
            label={submitLabel}
            isDisabled={!text.trim() || form.isSubmitting}
            onPress={form.submit}
            style={styles.button}
          />
        </Row>
      </Field>
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1 },
  input: { minHeight: INPUT_HEIGHT, maxHeight: MAX_INPUT_HEIGHT },
  button: { width: sizes.control, height: sizes.control },
});

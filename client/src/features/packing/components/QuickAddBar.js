import { getPackingKey, packingContentSchema, parsePackingEntry } from '@roamfold/domain/packing';
import { parseInput } from '@roamfold/domain/validation';
import { useState } from 'react';
import { IconButton } from '../../../components/Button';
import { Field } from '../../../components/form/Field';
import { TextInput } from '../../../components/form/TextInput';
import { showNotice } from '../../../components/Notice';
import { ScreenFooter } from '../../../components/Screen';
import { Row } from '../../../components/Stack';
import { useDeviceValue } from '../../../hooks/useDeviceValue';
import { getErrorMessage } from '../../../services/errorMessages';
import { createStyles } from '../../../styles/theme';
import { PACKING_DRAFT_KEY_PREFIX } from '../../../sync/draftState';
import { usePackingEditor } from '../hooks/usePackingEditor';

/** Keeps the focus after each item, so that a whole list can be typed in one go. */
export function QuickAddBar({ tripId, items, onOpenForm }) {
  const styles = useStyles();
  const editor = usePackingEditor(tripId);
  const [draft, setDraft] = useDeviceValue(PACKING_DRAFT_KEY_PREFIX + tripId);
  const [errorMessage, setErrorMessage] = useState(null);
  const text = draft ?? '';

  function changeText(nextText) {
    setDraft(nextText || null);
    setErrorMessage(null);
  }

  function openForm() {
    onOpenForm({ initialValues: parsePackingEntry(text), onSaved: () => changeText('') });
  }

  function addItem() {
    try {
      const fields = parseInput(packingContentSchema, parsePackingEntry(text));
      const duplicate = items.find(
        ({ name }) => getPackingKey(name) === getPackingKey(fields.name),
      );
      if (duplicate) return setErrorMessage(`“${duplicate.name}” is already on the list.`);
      editor.createItem(fields);
      changeText('');
      showNotice({ tone: 'success', message: `Added “${fields.name}” to ${fields.category}` });
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  return (
    <ScreenFooter>
      <Field error={errorMessage}>
        <Row>
          <TextInput
            label="New packing item"
            placeholder="Try “5 x socks”"
            value={text}
            onChangeText={changeText}
            hasError={Boolean(errorMessage)}
            enterKeyHint="done"
            blurOnSubmit={!text}
            onSubmitEditing={() => text && addItem()}
            style={styles.input}
            trailing={
              <IconButton icon="options-outline" label="Add with details" onPress={openForm} />
            }
          />
          <IconButton
            icon="add"
            variant="accent"
            label="Add to the list"
            onPress={text ? addItem : openForm}
            style={styles.addButton}
          />
        </Row>
      </Field>
    </ScreenFooter>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  input: { flex: 1 },
  addButton: { width: sizes.control, height: sizes.control },
}));

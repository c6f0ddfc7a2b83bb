import { getDayLabel, IDEAS_DAY_ID } from '@roamfold/domain/itinerary';
import {
  MAX_POLL_OPTION_COUNT,
  MIN_POLL_OPTION_COUNT,
  pollFormSchema,
  pollKind,
} from '@roamfold/domain/polls';
import { useController } from 'react-hook-form';
import { ScrollView } from 'react-native';
import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/Chip';
import { Field } from '../../../components/form/Field';
import { ControlledField, SwitchField, TextField } from '../../../components/form/fields';
import { FormSheet } from '../../../components/form/FormSheet';
import { TextInput } from '../../../components/form/TextInput';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { Stack } from '../../../components/Stack';
import { useTripEditor } from '../../tripData/hooks/useTripEditor';

const DEFAULT_VALUES = {
  question: '',
  options: Array(MIN_POLL_OPTION_COUNT).fill(''),
  isMultiple: false,
  targetDayId: IDEAS_DAY_ID,
};

function OptionsField({ control }) {
  const { field, fieldState } = useController({ control, name: 'options' });
  const { value: options, onChange } = field;
  const error = [fieldState.error].flat().find(Boolean);
  const changeOption = (changedIndex, text) =>
    onChange(options.map((option, index) => (index === changedIndex ? text : option)));
  return (
    <Field label="Options" error={error?.message}>
      <Stack gap="sm">
        {options.map((option, index) => (
          <TextInput
            key={index}
            label={`Option ${index + 1}`}
            placeholder={`Option ${index + 1}`}
            value={option}
            autoFocus={index >= MIN_POLL_OPTION_COUNT}
            onChangeText={(text) => changeOption(index, text)}
          />
        ))}
        {options.length < MAX_POLL_OPTION_COUNT && (
          <Button
            variant="secondary"
            isCompact
            icon="add"
            label="Add an option"
            onPress={() => onChange([...options, ''])}
          />
        )}
      </Stack>
    </Field>
  );
}

function ScrollingChipGroup(chipGroupProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      <ChipGroup {...chipGroupProps} />
    </ScrollView>
  );
}

export function PollFormSheet({ trip, onClose }) {
  const editor = useTripEditor(trip.id);
  const form = useSchemaForm({
    schema: pollFormSchema,
    hasErrorSummary: true,
    defaultValues: DEFAULT_VALUES,
    onSubmit(fields) {
      editor.createRecord(pollKind, fields);
      onClose();
    },
  });
  const { control } = form;
  const dayOptions = [IDEAS_DAY_ID, ...trip.dayIds].map((dayId) => ({
    value: dayId,
    label: getDayLabel(trip, dayId),
  }));
  return (
    <FormSheet form={form} title="New poll" submitLabel="Start poll" onClose={onClose}>
      <TextField
        control={control}
        name="question"
        label="Question"
        placeholder="Where shall we eat?"
      />
      <OptionsField control={control} />
      <ControlledField
        as={ScrollingChipGroup}
        control={control}
        name="targetDayId"
        label="The winner is for"
        options={dayOptions}
      />
      <SwitchField control={control} name="isMultiple" label="Allow several choices" />
    </FormSheet>
  );
}

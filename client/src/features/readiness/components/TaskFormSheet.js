import { taskKind, taskSchema } from '@roamfold/domain/readiness';
import { pickFields } from '@roamfold/domain/records';
import { useWatch } from 'react-hook-form';
import { ChipGroup } from '../../../components/Chip';
import { Field } from '../../../components/form/Field';
import { DateField, TextField } from '../../../components/form/fields';
import { FormSheet } from '../../../components/form/FormSheet';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { EditingPresence } from '../../presence/components/EditingPresence';
import { AssigneeField } from '../../tripData/components/AssigneeField';
import { useTrip } from '../../tripData/hooks/useTrip';
import { useTripEditor } from '../../tripData/hooks/useTripEditor';

const formSchema = taskSchema.omit({ isDone: true });
const COMMON_TASK_OPTIONS = ['Visa', 'Travel insurance', 'Check passport', 'Vaccinations'].map(
  (title) => ({ value: title, label: title }),
);

/** Edits `task`, which must not change while the form is open, or adds one when it has no id. */
export function TaskFormSheet({ task, onClose }) {
  const { id, tripId } = task;
  const trip = useTrip(tripId);
  const editor = useTripEditor(tripId);
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: { ...pickFields(task, ['dueDate', 'assigneeId']), title: task.title ?? '' },
    onSubmit(fields) {
      if (id) editor.updateRecord(taskKind, task, fields);
      else editor.createRecord(taskKind, fields);
      onClose();
    },
  });
  const { control } = form;
  const title = useWatch({ control, name: 'title' });

  return (
    <FormSheet
      form={form}
      title={id ? 'Edit task' : 'New task'}
      onClose={onClose}
      onDelete={id && (() => editor.deleteRecord(taskKind, task) && onClose())}
    >
      {id && <EditingPresence tripId={tripId} recordId={id} />}
      <TextField control={control} name="title" label="Task" placeholder="What needs doing?" />
      {!id && (
        <Field label="Often needed">
          <ChipGroup
            label="Often needed"
            options={COMMON_TASK_OPTIONS}
            value={title}
            onChange={(value) =>
              form.setValue('title', value, { shouldDirty: true, shouldValidate: true })
            }
          />
        </Field>
      )}
      <DateField control={control} name="dueDate" label="Due date (optional)" isClearable />
      {trip?.type === 'group' && <AssigneeField control={control} trip={trip} />}
    </FormSheet>
  );
}

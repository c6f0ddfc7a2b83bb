import { REPORT_REASON_LABELS, reportFieldsSchema } from '@roamfold/domain/social';
import { ChoiceField, TextField } from '../../../components/form/fields';
import { FormSheet } from '../../../components/form/FormSheet';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { showNotice } from '../../../components/Notice';
import { useServices } from '../../../hooks/useServices';

const REASON_OPTIONS = Object.entries(REPORT_REASON_LABELS).map(([value, label]) => ({
  value,
  label,
}));

export function ReportSheet({ title, target, onClose }) {
  const { backend } = useServices();
  const form = useSchemaForm({
    schema: reportFieldsSchema,
    defaultValues: { reason: null, details: '' },
    async onSubmit(fields) {
      await backend.call('reportContent', { ...fields, target });
      showNotice({ message: 'Thanks. We’ll review your report.', tone: 'success' });
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={title}
      subtitle="They won’t know who reported it."
      submitLabel="Send report"
      onClose={onClose}
    >
      <ChoiceField control={form.control} name="reason" label="Reason" options={REASON_OPTIONS} />
      <TextField control={form.control} name="details" label="Details (optional)" multiline />
    </FormSheet>
  );
}

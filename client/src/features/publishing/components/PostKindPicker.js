import { confirmDiscard } from '../../../components/Dialog';
import { SegmentedControl } from '../../../components/SegmentedControl';

/** Each kind has its own form, so switching asks first while the current one `isDirty`. */
export function PostKindPicker({ options, value, isDirty, onChange }) {
  async function changeKind(kind) {
    if (kind === value) return;
    if (!isDirty || (await confirmDiscard())) onChange(kind);
  }

  return (
    <SegmentedControl
      label="What to publish"
      options={options}
      value={value}
      onChange={changeKind}
    />
  );
}

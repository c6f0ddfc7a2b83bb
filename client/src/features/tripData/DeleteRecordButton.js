import { Button } from '../../components/Button';
import { useTripEditor } from './useTripEditor';

export function DeleteRecordButton({ tripId, kind, record, onDeleted }) {
  const editor = useTripEditor(tripId);
  const deleteRecord = () => editor.deleteRecord(kind, record) && onDeleted();
  return <Button variant="danger" icon="trash-outline" label="Delete" onPress={deleteRecord} />;
}

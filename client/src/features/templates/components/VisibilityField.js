import { ChoiceField } from '../../../components/form/fields';

export function VisibilityField({ control, privateLabel = 'Only me' }) {
  const options = [
    { value: 'private', label: privateLabel, icon: 'lock-closed-outline' },
    { value: 'public', label: 'Everyone', icon: 'earth-outline' },
  ];
  return (
    <ChoiceField
      control={control}
      name="visibility"
      label="Who can see it"
      options={options}
      hint="Choose Everyone to list it in the Library under your name."
    />
  );
}

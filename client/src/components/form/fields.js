import { parseTimeOfDay } from '@roamfold/domain/time';
import { useController } from 'react-hook-form';
import { ChipGroup } from '../Chip';
import { Stepper } from '../Stepper';
import { SwitchRow } from '../SwitchRow';
import { DateInput } from './DateInput';
import { Field } from './Field';
import { TextInput } from './TextInput';

/** `normalizeText(text)` rewrites the value when the field loses focus. */
export function TextField({ control, name, label, hint, normalizeText, style, ...inputProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  function handleBlur() {
    if (normalizeText && value) onChange(normalizeText(value));
    onBlur();
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message} style={style}>
      <TextInput
        ref={ref}
        label={label}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={handleBlur}
        hasError={fieldState.invalid}
        {...inputProps}
      />
    </Field>
  );
}

/** A form can be submitted without a blur, so its schema must also apply `parseTimeOfDay`. */
export function TimeField(fieldProps) {
  return (
    <TextField
      icon="time-outline"
      placeholder="hh:mm"
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoCorrect={false}
      normalizeText={(text) => parseTimeOfDay(text) ?? text}
      {...fieldProps}
    />
  );
}

/** Binds a control with `label`, `value` and `onChange` props to a react-hook-form field. */
export function ControlledField({
  as: Control,
  control,
  name,
  label,
  hint,
  style,
  onChange,
  ...controlProps
}) {
  const { field, fieldState } = useController({ control, name });

  function changeValue(value) {
    field.onChange(value);
    onChange?.(value);
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message} style={style}>
      <Control
        label={label}
        value={field.value}
        onChange={changeValue}
        hasError={fieldState.invalid}
        {...controlProps}
      />
    </Field>
  );
}

export function DateField(fieldProps) {
  return <ControlledField as={DateInput} {...fieldProps} />;
}

export function ChoiceField(fieldProps) {
  return <ControlledField as={ChipGroup} {...fieldProps} />;
}

export function StepperField(fieldProps) {
  return <ControlledField as={Stepper} {...fieldProps} />;
}

export function SwitchField({ control, name, label, hint, ...rowProps }) {
  const { field } = useController({ control, name });
  return (
    <SwitchRow
      title={label}
      subtitle={hint}
      value={field.value}
      onChange={field.onChange}
      {...rowProps}
    />
  );
}

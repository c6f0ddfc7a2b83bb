import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { convertFromDeviceDate, convertToDeviceDate, formatDate } from '@roamfold/domain/time';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useTheme } from '../../styles/theme';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { PickerButton } from './Field';

/** Dates are `YYYY-MM-DD` strings. Without a `value`, the picker opens on `initialDate`. */
export function DateInput({
  label,
  value,
  onChange,
  minDate,
  initialDate = minDate,
  isClearable = false,
  hasError,
}) {
  const { colors } = useTheme();
  const [draftDate, setDraftDate] = useState(null);
  const closePicker = () => setDraftDate(null);
  const minimumDate = minDate ? convertToDeviceDate(minDate) : undefined;

  function openPicker() {
    Keyboard.dismiss();
    // The picker displays `minDate` for an earlier value, without reporting a change.
    const date = value && value < minDate ? minDate : value || initialDate;
    const deviceDate = date ? convertToDeviceDate(date) : new Date();
    if (Platform.OS === 'ios') {
      setDraftDate(deviceDate);
      return;
    }
    // The component would reset the open dialog's selection at each render of the form.
    DateTimePickerAndroid.open({
      minimumDate,
      value: deviceDate,
      onValueChange: (_event, pickedDate) => commitDate(pickedDate),
      neutralButton: isClearable ? { label: 'Clear' } : undefined,
      onNeutralButtonPress: clearDate,
    });
  }

  function clearDate() {
    closePicker();
    onChange('');
  }

  function commitDate(date) {
    closePicker();
    onChange(convertFromDeviceDate(date));
  }

  return (
    <>
      <PickerButton
        label={label}
        icon="calendar-outline"
        text={value && formatDate(value, 'd MMM yyyy')}
        placeholder="Choose"
        hasError={hasError}
        onPress={openPicker}
      />
      {draftDate && (
        <Sheet title={label} onClose={closePicker}>
          <DateTimePicker
            minimumDate={minimumDate}
            value={draftDate}
            display="inline"
            accentColor={colors.teal}
            onValueChange={(_event, date) => setDraftDate(date)}
          />
          <Button label="Done" onPress={() => commitDate(draftDate)} />
          {isClearable && <Button label="Clear" variant="plain" onPress={clearDate} />}
        </Sheet>
      )}
    </>
  );
}

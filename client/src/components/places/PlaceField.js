import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { IconButton } from '../Button';
import { PickerButton } from '../form/Field';
import { ControlledField } from '../form/fields';
import { Row } from '../Stack';
import { PlaceSearchSheet } from './PlaceSearchSheet';

/** `value` is null or a place as `PlaceSearchSheet` selects it; only its `name` is required. */
export function PlaceInput({
  label,
  value,
  onChange,
  onOpen,
  hasError,
  near,
  isAirportOnly = false,
  allowsFreeText = true,
  isClearable = false,
  placeholder = isAirportOnly ? 'Airport, city or code' : 'Search for a place',
}) {
  const [isSearching, setIsSearching] = useState(false);

  function openSearch() {
    Keyboard.dismiss();
    setIsSearching(true);
    onOpen?.();
  }

  return (
    <Row gap="xs">
      <View style={styles.picker}>
        <PickerButton
          label={label}
          icon={isAirportOnly ? 'airplane-outline' : 'location-outline'}
          text={value?.iataCode ? `${value.iataCode} · ${value.name}` : value?.name}
          placeholder={placeholder}
          hasError={hasError}
          onPress={openSearch}
        />
      </View>
      {isClearable && value ? (
        <IconButton icon="close" label={`Clear ${label}`} onPress={() => onChange(null)} />
      ) : null}
      {isSearching && (
        <PlaceSearchSheet
          title={label}
          near={near}
          isAirportOnly={isAirportOnly}
          allowsFreeText={allowsFreeText}
          onSelect={onChange}
          onClose={() => setIsSearching(false)}
        />
      )}
    </Row>
  );
}

export function PlaceField(fieldProps) {
  return <ControlledField as={PlaceInput} {...fieldProps} />;
}

const styles = StyleSheet.create({ picker: { flex: 1 } });

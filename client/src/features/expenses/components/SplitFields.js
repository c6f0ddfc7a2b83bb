import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ChipGroup } from '../../../components/Chip';
import { ChoiceField, ControlledField } from '../../../components/form/fields';
import { TextInput } from '../../../components/form/TextInput';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useAccount } from '../../../hooks/useAccount';

const SPLIT_MODE_OPTIONS = [
  { value: 'equal', label: 'Equally' },
  { value: 'shares', label: 'By shares' },
  { value: 'exact', label: 'Exact' },
];

function SharesInput({ label, value: shares, onChange, options, splitMode }) {
  if (splitMode === 'equal') {
    const selectUsers = (userIds) => onChange(Object.fromEntries(userIds.map((id) => [id, '1'])));
    return (
      <ChipGroup
        isMultiple
        label={label}
        options={options}
        value={Object.keys(shares)}
        onChange={selectUsers}
      />
    );
  }
  return options.map(({ value: userId, label: name }) => (
    <Row key={userId}>
      <Text numberOfLines={2} style={styles.column}>
        {name}
      </Text>
      <View style={styles.column}>
        <TextInput
          label={`${splitMode === 'exact' ? 'Part' : 'Shares'} for ${name}`}
          inputMode="decimal"
          placeholder="0"
          value={shares[userId] ?? ''}
          onChangeText={(text) => onChange({ ...shares, [userId]: text })}
        />
      </View>
    </Row>
  ));
}

export function SplitFields({ form, people }) {
  const { control } = form;
  const splitMode = useWatch({ control, name: 'splitMode' });
  const { userId: ownId } = useAccount();
  const options = [...people.values()].map(({ userId, name }) => ({
    value: userId,
    label: userId === ownId ? 'Me' : name,
  }));

  function resetShares(nextMode) {
    if (nextMode === splitMode) return;
    const entries = Object.keys(form.getValues('shares')).map((id) => [
      id,
      nextMode === 'exact' ? '' : '1',
    ]);
    form.setValue('shares', Object.fromEntries(entries));
  }

  return (
    <>
      <ChoiceField control={control} name="payerId" label="Paid by" options={options} />
      <ChoiceField
        control={control}
        name="splitMode"
        label="Split"
        options={SPLIT_MODE_OPTIONS}
        onChange={resetShares}
      />
      <ControlledField
        as={SharesInput}
        control={control}
        name="shares"
        label="Between"
        options={options}
        splitMode={splitMode}
      />
    </>
  );
}

const styles = StyleSheet.create({ column: { flex: 1 } });

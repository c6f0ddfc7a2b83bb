import { formatCount } from '@roamfold/domain/text';
import { formatShortDate } from '@roamfold/domain/time';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { NumberCircle } from '../../../components/NumberCircle';
import { Stepper } from '../../../components/Stepper';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { sizes, spacing } from '../../../styles/tokens';
import { describeTransfer } from '../journeyTexts';

function describeStay(stop, datedLeg) {
  if (!datedLeg) return formatCount(stop.dayIds.length, 'day');
  return [...new Set([datedLeg.startDate, datedLeg.endDate])].map(formatShortDate).join(' – ');
}

export function StopRow({
  stop,
  number,
  previousStop,
  datedLeg,
  maxDayCount,
  onDayCountChange,
  onSelect,
}) {
  const { destinationName, dayIds } = stop;
  const transfer = previousStop && describeTransfer(previousStop, stop, 'Choose transport');
  return (
    <>
      {transfer && (
        <Touchable
          label={`To ${destinationName}: ${transfer.text}`}
          onPress={onSelect}
          style={styles.transfer}
        >
          <Icon name={transfer.icon} size={18} color="teal" />
          <Text variant="label" color="teal">
            {transfer.text}
          </Text>
        </Touchable>
      )}
      <Card isPadded={false} style={styles.card}>
        <Touchable
          label={`Edit stop ${number}, ${destinationName}`}
          onPress={onSelect}
          style={styles.main}
        >
          <NumberCircle number={number} />
          <View style={styles.texts}>
            <Text variant="strong" numberOfLines={2}>
              {destinationName}
            </Text>
            <Text variant="meta" color="textMuted">
              {describeStay(stop, datedLeg)}
            </Text>
          </View>
        </Touchable>
        <Stepper
          label={`days in ${destinationName}`}
          value={dayIds.length}
          min={1}
          max={maxDayCount}
          onChange={onDayCountChange}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  transfer: {
    minHeight: sizes.touchTarget,
    paddingLeft: 19,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  card: { paddingRight: spacing.sm, flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    padding: spacing.md,
    paddingRight: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  texts: { flex: 1 },
});

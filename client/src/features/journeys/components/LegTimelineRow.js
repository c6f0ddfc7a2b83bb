import { getCountryCurrency, getCountryFlag } from '@roamfold/domain/countries';
import { getLocalDateTime } from '@roamfold/domain/time';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { NumberCircle } from '../../../components/NumberCircle';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { createStyles } from '../../../styles/theme';
import { describeDates, describeTransfer } from '../journeyTexts';

export function LegTimelineRow({ leg, previousLeg, number, isCurrent, now, onPress }) {
  const styles = useStyles();
  const transfer = previousLeg && describeTransfer(previousLeg, leg);
  const localTime = getLocalDateTime(now, leg.timezone).slice(-5);
  const currencyCode = getCountryCurrency(leg.countryCode);
  return (
    <>
      {transfer && (
        <Row style={styles.transfer}>
          <Icon name={transfer.icon} size={16} color="teal" />
          <Text variant="meta" color="teal">
            {transfer.text}
          </Text>
        </Row>
      )}
      <Card
        label={`${leg.destinationName}, ${describeDates(leg)}`}
        onPress={onPress}
        style={isCurrent && styles.current}
      >
        <Row gap="md" align="flex-start">
          <NumberCircle number={number} isCurrent={isCurrent} />
          <View style={styles.texts}>
            <Text variant="card">
              {leg.destinationName} {getCountryFlag(leg.countryCode)}
            </Text>
            <Text variant="meta" color="textMuted">
              {describeDates(leg)}
            </Text>
            <Row gap="xs" style={styles.facts}>
              {isCurrent && <Badge tone="accent" icon="location" label="You’re here" />}
              <Badge icon="time-outline" label={`${localTime} now`} />
              {currencyCode && <Badge icon="cash-outline" label={currencyCode} />}
            </Row>
          </View>
        </Row>
      </Card>
    </>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  transfer: {
    marginLeft: 31,
    paddingLeft: spacing.md,
    paddingVertical: spacing.md,
    borderLeftWidth: 2,
    borderColor: colors.border,
  },
  current: { borderColor: colors.accent },
  texts: { flex: 1 },
  facts: { flexWrap: 'wrap', marginTop: spacing.sm },
}));

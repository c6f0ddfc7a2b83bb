import { formatWeekdayDate } from '@roamfold/domain/time';
import { StyleSheet } from 'react-native';
import { AvatarStack } from '../../../components/Avatar';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { spacing } from '../../../styles/tokens';

/** `authors` are the Avatar props of the members who wrote on that day. */
export function DayHeader({ title, date, authors }) {
  return (
    <Row style={styles.header}>
      <Text role="heading" aria-level={2} variant="section" style={styles.title}>
        {title}
        <Text variant="label" color="textMuted">
          {'  '}
          {formatWeekdayDate(date)}
        </Text>
      </Text>
      {authors.length > 1 && <AvatarStack people={authors} size={24} />}
    </Row>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: spacing.sm }, title: { flex: 1 } });

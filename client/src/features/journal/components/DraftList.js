import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@roamfold/domain/text';
import { View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { createStyles } from '../../../styles/theme';
import { selectJournalDrafts } from '../drafts';

/** The user's unfinished entries in the journey's `parts`. */
export function DraftList({ parts }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const drafts = useSelector((state) => selectJournalDrafts(state, parts), shallowEqual);
  return drafts.map(({ id, params, baseEntry, values }) => (
    <Card
      key={id}
      onPress={() => navigation.navigate('JournalComposer', params)}
      style={styles.card}
    >
      <Icon name="create-outline" size={22} color="accentText" />
      <View style={styles.texts}>
        <Text variant="strong">{baseEntry ? 'Finish your edit' : 'Continue your draft'}</Text>
        <Text variant="meta" color="textMuted" numberOfLines={1}>
          {values.text.trim() || formatCount(values.photoKeys.length, 'photo')}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Card>
  ));
}

const useStyles = createStyles(({ colors, spacing }) => ({
  card: {
    marginHorizontal: spacing.lg,
    marginTop: spacing.md,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderColor: colors.accent,
    borderStyle: 'dashed',
  },
  texts: { flex: 1 },
}));

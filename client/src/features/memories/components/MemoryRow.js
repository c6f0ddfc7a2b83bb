import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Photo } from '../../../components/media/Photo';
import { Text } from '../../../components/Text';
import { createStyles } from '../../../styles/theme';
import { TripCover } from '../../media/components/TripCover';

/** A compact card. Its picture is `photoKey`, else the cover of `trip`, else an icon. */
export function MemoryRow({ trip, photoKey, eyebrow, title, detail, onPress, style }) {
  const styles = useStyles();
  return (
    <Card isPadded={false} onPress={onPress} style={[styles.card, style]}>
      {photoKey && <Photo mediaKey={photoKey} style={styles.picture} />}
      {!photoKey && trip && <TripCover trip={trip} style={styles.picture} />}
      {!photoKey && !trip && (
        <View style={[styles.picture, styles.icon]}>
          <Icon name="book-outline" size={26} color="primary" />
        </View>
      )}
      <View style={styles.texts}>
        {eyebrow && (
          <Text variant="caption" color="teal" numberOfLines={1}>
            {eyebrow}
          </Text>
        )}
        <Text variant="strong" numberOfLines={1}>
          {title}
        </Text>
        {detail ? (
          <Text variant="meta" color="textMuted" numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: { padding: spacing.sm, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  picture: { width: 76, height: 76, borderRadius: radii.md },
  icon: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surfaceMuted },
  texts: { flex: 1, marginLeft: spacing.sm },
}));

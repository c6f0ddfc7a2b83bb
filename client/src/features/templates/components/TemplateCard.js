import { useNavigation } from '@react-navigation/native';
import { hasPosition } from '@roamfold/domain/geo';
import { formatCount } from '@roamfold/domain/text';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { MapCover } from '../../../components/map/MapCover';
import { Photo } from '../../../components/media/Photo';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useSession } from '../../../store/SessionProvider';
import { createStyles, useTheme } from '../../../styles/theme';
import { describeDestination } from '../../posts/postTexts';
import { describeTemplate, TEMPLATE_KINDS } from '../templateKinds';

function TemplateThumbnail({ template: { kind, cover, legs } }) {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const { icon, tone } = TEMPLATE_KINDS[kind];
  if (cover)
    return <Photo mediaKey={cover.key} thumbhash={cover.thumbhash} style={styles.thumbnail} />;
  if (kind === 'itinerary' && legs.some(hasPosition))
    return <MapCover places={legs} style={styles.thumbnail} />;
  return (
    <View style={[styles.thumbnail, { backgroundColor: colors[tones[tone].background] }]}>
      <Icon name={icon} size={34} color={tones[tone].foreground} />
    </View>
  );
}

/** The title, facts and tags of a template. Further props style the title. */
export function TemplateSummary({ template, style, ...titleProps }) {
  const styles = useStyles();
  const { userId } = useSession();
  const { title, kind, legs, ownerId, visibility, copiedCount } = template;
  return (
    <Stack gap="xs" style={style}>
      <Text variant="card" {...titleProps}>
        {title}
      </Text>
      <Text variant="meta" color="textMuted">
        {describeTemplate(template)}
      </Text>
      <Row gap="xs" style={styles.tags}>
        {legs.length > 0 && (
          <Badge tone="teal" icon="location" label={describeDestination({ places: legs })} />
        )}
        {copiedCount > 0 && <Badge tone="accent" label={formatCount(copiedCount, 'use')} />}
        {visibility === 'private' && (
          <Badge icon="lock-closed" label={kind === 'guide' ? 'Draft' : 'Private'} />
        )}
        {visibility === 'public' && ownerId === userId && <Badge icon="earth" label="Public" />}
      </Row>
    </Stack>
  );
}

export function TemplateCard({ template }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Card
      label={`${template.title}, ${describeTemplate(template)}`}
      onPress={() => navigation.navigate('Template', { templateId: template.id })}
      style={styles.card}
    >
      <TemplateThumbnail template={template} />
      <TemplateSummary template={template} numberOfLines={2} style={styles.summary} />
    </Card>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  card: { padding: spacing.md, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: {
    width: 84,
    height: 84,
    borderRadius: radii.md,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  summary: { flex: 1 },
  tags: { flexWrap: 'wrap' },
}));

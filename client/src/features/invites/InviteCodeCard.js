import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { copyWithNotice, shareWithNotice } from '../../components/transferText';
import { createStyles } from '../../styles/theme';

export function InviteCodeCard({ trip: { title, inviteCode } }) {
  const styles = useStyles();
  const message = `Plan “${title}” with me on Roamfold. Tap Join and enter the code ${inviteCode}.`;
  return (
    <Card>
      <Stack gap="md">
        <Text color="textMuted" align="center">
          Anyone with this code can join and edit the trip.
        </Text>
        <Text testID="invite-code" selectable variant="page" align="center" style={styles.code}>
          {inviteCode}
        </Text>
        <Row style={styles.actions}>
          <Button
            variant="secondary"
            icon="copy-outline"
            label="Copy code"
            onPress={() => copyWithNotice(inviteCode, 'Code')}
            style={styles.action}
          />
          <Button
            icon="share-outline"
            label="Share"
            onPress={() => shareWithNotice(message, 'Invitation')}
            style={styles.action}
          />
        </Row>
      </Stack>
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  code: {
    paddingVertical: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.accentTint,
    letterSpacing: 4,
  },
  actions: { flexWrap: 'wrap' },
  action: { flexGrow: 1 },
}));

import { useState } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Sheet } from '../../../components/Sheet';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { copyWithNotice, shareWithNotice } from '../../../components/transferText';
import { useServices } from '../../../hooks/useServices';
import { createStyles, useTheme } from '../../../styles/theme';

const QR_CODE_SIZE = 216;

export function InviteCodeCard({ trip: { title, inviteCode } }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isQrCodeOpen, setIsQrCodeOpen] = useState(false);
  const url = useServices().getShareUrl(`/join/${inviteCode}`);
  const message = `Plan “${title}” with me on Roamfold: ${url}\nOr tap Join in the app and enter ${inviteCode}.`;
  return (
    <Card>
      <Stack gap="md">
        <Text color="textMuted" align="center">
          Anyone with the code or link can join.
        </Text>
        <Text testID="invite-code" selectable variant="page" align="center" style={styles.code}>
          {inviteCode}
        </Text>
        <Button
          icon="share-outline"
          label="Share invite link"
          onPress={() => shareWithNotice(message, 'Invitation')}
        />
        <Row style={styles.actions}>
          <Button
            variant="secondary"
            isCompact
            icon="copy-outline"
            label="Copy code"
            onPress={() => copyWithNotice(inviteCode, 'Code')}
            style={styles.action}
          />
          <Button
            variant="secondary"
            isCompact
            icon="qr-code-outline"
            label="QR code"
            onPress={() => setIsQrCodeOpen(true)}
            style={styles.action}
          />
        </Row>
      </Stack>
      <Sheet
        isOpen={isQrCodeOpen}
        title="Scan to join"
        subtitle="Point a phone’s camera at the code."
        onClose={() => setIsQrCodeOpen(false)}
      >
        <View accessible role="img" aria-label="QR code of the invite link" style={styles.qrCode}>
          <QRCode
            value={url}
            size={QR_CODE_SIZE}
            color={colors.onAccent}
            backgroundColor={colors.onImage}
          />
        </View>
      </Sheet>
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
  // Scanners need dark modules and a light margin, in the dark theme too.
  qrCode: {
    alignSelf: 'center',
    padding: spacing.xxl,
    borderRadius: radii.lg,
    backgroundColor: colors.onImage,
  },
}));

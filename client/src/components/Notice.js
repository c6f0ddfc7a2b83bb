import { useEffect, useRef } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import FlashMessage from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import { getErrorMessage } from '../services/errorMessages';
import { createStyles } from '../styles/theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;
const ICONS = {
  neutral: 'information-circle',
  success: 'checkmark-circle',
  danger: 'alert-circle',
};

/** A Sheet covers the root host and may close at any time, so a notice goes to every host. */
const hosts = new Set();

/** Shows a brief notice. `tone` is neutral, success or danger; `action` is `{ label, onPress }`. */
export function showNotice({ message, tone = 'neutral', action }) {
  const duration = action ? DURATION_WITH_ACTION_MS : DURATION_MS;
  hosts.forEach((host) => host.showMessage({ message, tone, action, duration }));
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorNotice(error) {
  showNotice({ message: getErrorMessage(error), tone: 'danger' });
}

function hideNotice() {
  hosts.forEach((host) => host.hideMessage());
}

function NoticeCard({ message: { message, tone, action } }) {
  const styles = useStyles();
  const marginBottom = useSafeAreaInsets().bottom + useKeyboardHeight();

  function runAction() {
    hideNotice();
    action.onPress();
  }

  return (
    <View testID="notice" style={[styles.frame, { marginBottom }]}>
      <View role="alert" style={styles.card}>
        <Icon name={ICONS[tone]} color={tone === 'danger' ? 'accent' : 'onHeaderMuted'} />
        <View style={styles.body}>
          <Text variant="label" color="onHeader" style={styles.message}>
            {message}
          </Text>
          {action && (
            <Touchable label={action.label} onPress={runAction} style={styles.action}>
              <Text variant="strong" color="accent">
                {action.label}
              </Text>
            </Touchable>
          )}
        </View>
        <IconButton icon="close" label="Dismiss" color="onHeaderMuted" onPress={hideNotice} />
      </View>
    </View>
  );
}

export function NoticeHost() {
  const hostRef = useRef(null);
  useEffect(() => {
    const host = hostRef.current;
    hosts.add(host);
    return () => hosts.delete(host);
  }, []);
  // The library clears a message that arrives during the exit animation of the previous one.
  return (
    <FlashMessage
      ref={hostRef}
      position="bottom"
      animated={false}
      canRegisterAsDefault={false}
      MessageComponent={NoticeCard}
    />
  );
}

const useStyles = createStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  frame: {
    paddingHorizontal: spacing.md,
    paddingBottom: sizes.tabBar + spacing.xxl,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  card: {
    ...shadows.floating,
    width: '100%',
    maxWidth: 480,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.notice,
    flexDirection: 'row',
    alignItems: 'center',
  },
  // A long action wraps below the message instead of narrowing it.
  body: {
    flex: 1,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
  },
  message: {
    flexGrow: 1,
    flexBasis: 140,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.sm,
  },
  action: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm, justifyContent: 'center' },
}));

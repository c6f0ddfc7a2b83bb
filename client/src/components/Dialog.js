import { useEffect, useSyncExternalStore } from 'react';
import { Keyboard, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { createStyles } from '../styles/theme';
import { Button } from './Button';
import { Text } from './Text';

const listeners = new Set();
let state = { requests: [], hostIds: [] };

function updateState(changes) {
  state = { ...state, ...changes };
  listeners.forEach((listener) => listener());
}

function subscribeToState(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/**
 * Resolves to the `value` of the chosen action, or to null when cancelled. `actions` are
 * `{ value, label, variant? }`. Dialogs requested while one is open are shown in order.
 */
export function showDialog({ title, message, actions = [], cancelLabel = 'Cancel' }) {
  Keyboard.dismiss();
  return new Promise((resolve) => {
    updateState({
      requests: [...state.requests, { title, message, actions, cancelLabel, resolve }],
    });
  });
}

export async function confirmAction({ confirmLabel, isDestructive = false, ...dialog }) {
  const action = {
    value: true,
    label: confirmLabel,
    variant: isDestructive ? 'danger' : 'primary',
  };
  return (await showDialog({ ...dialog, actions: [action] })) === true;
}

export function confirmDiscard() {
  return confirmAction({
    title: 'Discard your changes?',
    message: 'What you entered hasn’t been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}

/**
 * Not a Modal on iOS. There, dismissing a modal that presents another dismisses only the other, so
 * a Sheet that closes together with its dialog would stay presented and block all touches.
 */
function DialogLayer({ label, onRequestClose, children }) {
  if (Platform.OS === 'ios') {
    return (
      <View
        accessibilityViewIsModal
        onAccessibilityEscape={onRequestClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}

/** Returns whether a dialog or a later sheet lies above the sheet that mounts the host `hostId`. */
export function useIsHostCovered(hostId) {
  return useSyncExternalStore(
    subscribeToState,
    () => state.requests.length > 0 || state.hostIds.slice(0, -1).includes(hostId),
  );
}

/** The root and every Sheet mount a host, and the most recently mounted one renders the dialog. */
export function DialogHost({ hostId = 'root' }) {
  const styles = useStyles();
  const { requests, hostIds } = useSyncExternalStore(subscribeToState, () => state);

  useEffect(() => {
    updateState({ hostIds: [...state.hostIds, hostId] });
    return () => updateState({ hostIds: state.hostIds.filter((id) => id !== hostId) });
  }, [hostId]);

  const [request] = requests;
  if (!request || hostIds.at(-1) !== hostId) return null;

  function resolveRequest(value) {
    updateState({ requests: state.requests.filter((entry) => entry !== request) });
    request.resolve(value);
  }

  return (
    <DialogLayer label={request.title} onRequestClose={() => resolveRequest(null)}>
      <View style={styles.scrim}>
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
          <Text role="heading" aria-level={2} variant="section">
            {request.title}
          </Text>
          <Text color="textMuted" style={styles.message}>
            {request.message}
          </Text>
          {request.actions.map(({ value, label, variant = 'primary' }) => (
            <Button
              key={label}
              label={label}
              variant={variant}
              onPress={() => resolveRequest(value)}
            />
          ))}
          <Button
            label={request.cancelLabel}
            variant="plain"
            onPress={() => resolveRequest(null)}
          />
        </ScrollView>
      </View>
    </DialogLayer>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  scrim: {
    flex: 1,
    padding: spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 380,
    borderRadius: radii.xl,
    backgroundColor: colors.surface,
  },
  content: { padding: spacing.xxl, paddingBottom: spacing.md, gap: spacing.sm },
  message: { marginBottom: spacing.md },
}));

import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useId, useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../styles/theme';
import { durationsMs, spacing } from '../../styles/tokens';
import { IconButton } from '../Button';
import { confirmDiscard, DialogHost, useIsHostCovered } from '../Dialog';
import { InputComponentContext } from '../form/TextInput';
import { NoticeHost } from '../Notice';
import { ScreenFooter } from '../Screen';
import { Row } from '../Stack';
import { Text } from '../Text';
import { SheetLayer } from './SheetLayer';
import { SheetTextInput } from './SheetTextInput';
import { useFocusedInputScroll } from './useFocusedInputScroll';
import { HANDLE_HEIGHT, useSheetSize } from './useSheetSize';

const ANIMATION_CONFIG = { duration: durationsMs.normal };

export function SheetModal({ title, subtitle, onClose, isDirty, isFullHeight, footer, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef(null);
  const scrollRef = useFocusedInputScroll();
  const animatedIndex = useSharedValue(-1);
  const { sizeProps, onContainerLayout, onContentSizeChange, onFooterLayout } = useSheetSize({
    topInset: insets.top + spacing.xxl,
    isFullHeight,
    hasFooter: Boolean(footer),
  });
  const hostId = useId();
  const isCovered = useIsHostCovered(hostId);
  const paddingBottom = spacing.xl + (footer ? 0 : insets.bottom);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));

  async function requestClose() {
    if (!isDirty) sheetRef.current.close();
    else if (await confirmDiscard()) onClose();
  }

  return (
    <SheetLayer label={title} isCovered={isCovered} onRequestClose={requestClose}>
      <GestureHandlerRootView onAccessibilityEscape={requestClose} style={styles.root}>
        <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
          <Pressable accessible={false} tabIndex={-1} onPress={requestClose} style={styles.scrim} />
        </Animated.View>
        <View onLayout={onContainerLayout} style={styles.column}>
          <BottomSheet
            ref={sheetRef}
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            animatedIndex={animatedIndex}
            animationConfigs={ANIMATION_CONFIG}
            {...sizeProps}
            enablePanDownToClose={!isDirty}
            enableContentPanningGesture={false}
            // Over-drag adds hidden padding, which a browser scrolls into view on an early focus.
            enableOverDrag={false}
            overDragResistanceFactor={0}
            keyboardBlurBehavior="restore"
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            onClose={onClose}
          >
            <BottomSheetScrollView
              ref={scrollRef}
              keyboardShouldPersistTaps="handled"
              onContentSizeChange={onContentSizeChange}
            >
              <Row align="flex-start" style={styles.header}>
                <View style={styles.titles}>
                  <Text role="heading" aria-level={2} variant="section">
                    {title}
                  </Text>
                  {subtitle ? <Text color="textMuted">{subtitle}</Text> : null}
                </View>
                <IconButton icon="close" label="Close" onPress={requestClose} />
              </Row>
              <View style={[styles.content, { paddingBottom }]}>
                <InputComponentContext value={SheetTextInput}>{children}</InputComponentContext>
              </View>
            </BottomSheetScrollView>
            {footer && (
              <ScreenFooter onLayout={onFooterLayout} style={styles.footer}>
                {footer}
              </ScreenFooter>
            )}
          </BottomSheet>
        </View>
        <NoticeHost />
        <DialogHost hostId={hostId} />
      </GestureHandlerRootView>
    </SheetLayer>
  );
}

function SheetBackground({ style }) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  root: { flex: 1, alignItems: 'center' },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth, pointerEvents: 'box-none' },
  background: {
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: (HANDLE_HEIGHT - 4) / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  header: { paddingLeft: spacing.xl, paddingRight: spacing.sm },
  titles: { flex: 1, paddingTop: spacing.sm },
  content: { paddingHorizontal: spacing.xl, paddingTop: spacing.md, gap: spacing.lg },
  footer: { paddingHorizontal: spacing.xl },
}));

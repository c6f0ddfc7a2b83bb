import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { darkColors } from '../../styles/colors';
import { radii, spacing } from '../../styles/tokens';
import { IconButton } from '../Button';
import { useScreenModal } from '../screenModals';
import { Row } from '../Stack';
import { Text } from '../Text';
import { Photo } from './Photo';
import { useViewerGestures } from './useViewerGestures';

function PageImage({ photo, variant, label }) {
  return (
    <Photo
      isTransparent
      mediaKey={photo.key}
      variant={variant}
      thumbhash={variant === 'thumbnail' ? photo.thumbhash : undefined}
      label={label}
      contentFit="contain"
      style={StyleSheet.absoluteFill}
    />
  );
}

function ViewerButton(buttonProps) {
  return <IconButton color="onImage" style={styles.button} {...buttonProps} />;
}

/** Shows `photos` (`{ key, thumbhash?, caption? }`) full screen, with swipe and zoom. */
export function PhotoViewer({ photos, initialIndex, onClose }) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [requestedIndex, setIndex] = useState(initialIndex);
  const index = Math.min(requestedIndex, photos.length - 1);
  const { gesture, stripStyle, zoomStyle, isZoomed, toggleZoom, turnPage } = useViewerGestures({
    width,
    height,
    index,
    pageCount: photos.length,
    onIndexChange: setIndex,
  });
  useScreenModal({ onClose });
  const position = `${index + 1} of ${photos.length}`;

  // The thumbnail stays under the full photo, so a page shows at once and offline.
  const renderPage = (pageIndex) => (
    <View key={photos[pageIndex].key} style={[styles.page, { left: pageIndex * width, width }]}>
      <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
        <PageImage photo={photos[pageIndex]} variant="thumbnail" />
        {pageIndex === index && (
          <PageImage photo={photos[index]} variant="full" label={`Photo ${position}`} />
        )}
      </Animated.View>
    </View>
  );

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Photos"
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <GestureHandlerRootView style={styles.root}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={StyleSheet.absoluteFill}>
            <Animated.View style={[styles.strip, stripStyle]}>
              {[index - 1, index, index + 1].filter((other) => photos[other]).map(renderPage)}
            </Animated.View>
          </View>
        </GestureDetector>
        <Row style={[styles.bar, { top: insets.top + spacing.md }]}>
          <ViewerButton icon="close" label="Close" onPress={onClose} />
          <ViewerButton
            icon={isZoomed ? 'contract-outline' : 'expand-outline'}
            label={isZoomed ? 'Zoom out' : 'Zoom in'}
            onPress={() => toggleZoom()}
          />
        </Row>
        <Row style={[styles.bar, { bottom: insets.bottom + spacing.lg }]}>
          <ViewerButton
            icon="chevron-back"
            label="Previous photo"
            isDisabled={index === 0}
            onPress={() => turnPage(-1)}
          />
          <View aria-live="polite" style={styles.caption}>
            <Text variant="label" color="onImage" align="center">
              {position}
            </Text>
            {photos[index].caption ? (
              <Text variant="meta" color="onImage" align="center" numberOfLines={2}>
                {photos[index].caption}
              </Text>
            ) : null}
          </View>
          <ViewerButton
            icon="chevron-forward"
            label="Next photo"
            isDisabled={index === photos.length - 1}
            onPress={() => turnPage(1)}
          />
        </Row>
      </GestureHandlerRootView>
    </Modal>
  );
}

/** The viewer is dark in both themes. */
const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden', backgroundColor: darkColors.backgroundOuter },
  strip: { flex: 1, pointerEvents: 'none' },
  page: { position: 'absolute', top: 0, bottom: 0, overflow: 'hidden' },
  bar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  button: { borderRadius: radii.pill, backgroundColor: darkColors.surfaceMuted },
  caption: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: darkColors.imageScrim,
  },
});

import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { createStyles } from '../../styles/theme';
import { selectIsUploadQueued } from '../../sync/uploadState';
import { Icon } from '../Icon';
import { usePhotoUri } from './usePhotoUri';

const ERROR_ICONS = { offline: 'cloud-offline-outline', 'photo-missing': 'hourglass-outline' };

/**
 * A stored photo. `style` sets the size, and `children` are drawn on top.
 *
 * @param {'thumbnail' | 'full'} [props.variant] Lists use the thumbnail.
 * @param {string} [props.thumbhash] Shown blurred until the photo has loaded.
 * @param {string} [props.label] The accessible name; without one the photo is decorative.
 * @param {boolean} [props.isTransparent] Shows what is behind it until the photo has loaded.
 */
export function Photo({
  mediaKey,
  variant = 'thumbnail',
  thumbhash,
  label = '',
  contentFit = 'cover',
  isTransparent = false,
  style,
  children,
}) {
  const styles = useStyles();
  // An upload moves the file, which changes its URI.
  const isQueued = useSelector((state) => selectIsUploadQueued(state, mediaKey));
  const { uri, error } = usePhotoUri(mediaKey, variant, `${thumbhash}/${isQueued}`);
  return (
    <View style={[styles.frame, !isTransparent && styles.filled, style]}>
      {Boolean(uri || thumbhash) && (
        <Image
          source={uri && { uri }}
          placeholder={thumbhash && { thumbhash }}
          placeholderContentFit={contentFit}
          contentFit={contentFit}
          cachePolicy="memory"
          accessible={Boolean(label)}
          accessibilityLabel={label}
          draggable={false}
          style={StyleSheet.absoluteFill}
        />
      )}
      {error && !isTransparent && (
        <Icon name={ERROR_ICONS[error.reason] ?? 'image-outline'} color="textMuted" />
      )}
      {children && <View style={styles.overlay}>{children}</View>}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
  filled: { backgroundColor: colors.surfaceMuted },
  overlay: { position: 'absolute', inset: 0 },
}));

import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { createStyles } from '../../styles/theme';
import { selectIsUploadQueued } from '../../sync/uploadState';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Photo } from './Photo';
import { PhotoViewer } from './PhotoViewer';
import { UploadBadge } from './UploadBadge';

const MAX_COLLAPSED_PHOTO_COUNT = 5;
/** The photos per row, for one to ten photos. */
// prettier-ignore
const ROW_LENGTHS = [[1], [2], [1, 2], [1, 3], [2, 3], [1, 2, 3], [1, 3, 3], [2, 3, 3], [3, 3, 3], [1, 3, 3, 3]];
const ROW_ASPECT_RATIOS = { 1: 1.6, 2: 2.6, 3: 3.3 };

function listIndexRows(photoCount) {
  let nextIndex = 0;
  return ROW_LENGTHS[photoCount - 1].map((length) => Array.from({ length }, () => nextIndex++));
}

/**
 * A mosaic of `photos` (`{ key, thumbhash }`) that opens the full-screen viewer with `caption`. It
 * shows up to five, or up to ten while one is uploading, so that every badge is in sight.
 */
export function PhotoGrid({ photos, caption, style }) {
  const styles = useStyles();
  const [viewedIndex, setViewedIndex] = useState(null);
  const isUploading = useSelector((state) =>
    photos.some(({ key }) => selectIsUploadQueued(state, key)),
  );
  if (photos.length === 0) return null;
  const maxCount = isUploading ? ROW_LENGTHS.length : MAX_COLLAPSED_PHOTO_COUNT;
  const visibleCount = Math.min(photos.length, maxCount);

  function renderTile(index) {
    const { key, thumbhash } = photos[index];
    const hiddenCount = index === visibleCount - 1 ? photos.length - visibleCount : 0;
    return (
      <View key={key} style={styles.fill}>
        <Touchable
          label={`Photo ${index + 1} of ${photos.length}`}
          onPress={() => setViewedIndex(index)}
          style={styles.fill}
        >
          <Photo mediaKey={key} thumbhash={thumbhash} style={styles.fill} />
          {hiddenCount > 0 && (
            <View style={styles.overflow}>
              <Text variant="section" color="onImage">
                +{hiddenCount}
              </Text>
            </View>
          )}
        </Touchable>
        {isUploading && <UploadBadge mediaKey={key} photoName={`photo ${index + 1}`} />}
      </View>
    );
  }

  return (
    <View style={[styles.grid, style]}>
      {listIndexRows(visibleCount).map((indexes, rowIndex) => (
        <View
          key={rowIndex}
          style={[styles.row, { aspectRatio: ROW_ASPECT_RATIOS[indexes.length] }]}
        >
          {indexes.map(renderTile)}
        </View>
      ))}
      {viewedIndex !== null && (
        <PhotoViewer
          photos={photos.map((photo) => ({ caption, ...photo }))}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { gap: 2, overflow: 'hidden' },
  row: { flexDirection: 'row', gap: 2, width: '100%' },
  fill: { flex: 1 },
  overflow: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.imageScrim,
  },
}));

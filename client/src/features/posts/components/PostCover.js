import { StyleSheet } from 'react-native';
import { MapCover } from '../../../components/map/MapCover';
import { Photo } from '../../../components/media/Photo';

export function PostCover({ post: { cover, places }, variant }) {
  if (!cover) return <MapCover places={places} style={styles.cover} />;
  const { key, thumbhash } = cover;
  return (
    <Photo mediaKey={key} thumbhash={thumbhash} style={styles.cover}>
      {variant === 'full' && (
        <Photo mediaKey={key} variant="full" isTransparent style={StyleSheet.absoluteFill} />
      )}
    </Photo>
  );
}

const styles = StyleSheet.create({ cover: { width: '100%', aspectRatio: 16 / 10 } });

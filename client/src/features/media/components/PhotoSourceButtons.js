import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Stack';

const SOURCES = [
  { source: 'library', icon: 'images-outline', label: 'Choose', name: 'Choose from library' },
  { source: 'camera', icon: 'camera-outline', label: 'Camera', name: 'Use the camera' },
];

/** `children` are further controls in the same row. */
export function PhotoSourceButtons({ onSelect, isDisabled, children }) {
  return (
    <Row style={styles.row}>
      {SOURCES.map(({ source, name, ...buttonProps }) => (
        <Button
          key={source}
          isCompact
          variant="secondary"
          accessibilityLabel={name}
          isDisabled={isDisabled}
          onPress={() => onSelect(source)}
          style={styles.button}
          {...buttonProps}
        />
      ))}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { flexWrap: 'wrap' }, button: { flexGrow: 1 } });

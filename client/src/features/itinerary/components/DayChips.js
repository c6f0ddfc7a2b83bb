import { formatDate } from '@roamfold/domain/time';
import { LinearGradient } from 'expo-linear-gradient';
import { memo, useEffect, useRef } from 'react';
import { FlatList, View } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles, useTheme } from '../../../styles/theme';
import { spacing } from '../../../styles/tokens';
import { PresenceDots } from '../../presence/components/PresenceDots';
import { formatDayName, formatDayWithDate } from '../dayNames';

const CHIP_WIDTH = 68;
const CHIP_STRIDE = CHIP_WIDTH + spacing.sm;
const VISIBLE_PRECEDING_CHIP_COUNT = 1.5;
const FADE_DIRECTION = { start: [0, 0], end: [1, 0] };

function getChipLayout(_days, index) {
  return { index, length: CHIP_STRIDE, offset: CHIP_STRIDE * index };
}

export function DayChips({ tripId, days, activeDayIndex, onSelect }) {
  const styles = useStyles();
  const { background } = useTheme().colors;
  const listRef = useRef(null);

  useEffect(() => {
    const offset = Math.max(activeDayIndex - VISIBLE_PRECEDING_CHIP_COUNT, 0) * CHIP_STRIDE;
    listRef.current.scrollToOffset({ offset });
  }, [activeDayIndex]);

  return (
    <View style={styles.frame}>
      <FlatList
        ref={listRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        data={days}
        getItemLayout={getChipLayout}
        windowSize={3}
        contentContainerStyle={styles.list}
        renderItem={({ item: day }) => (
          <DayChip
            tripId={tripId}
            id={day.id}
            dayIndex={day.dayIndex}
            date={day.date}
            isActive={day.dayIndex === activeDayIndex}
            onSelect={onSelect}
          />
        )}
      />
      <LinearGradient
        colors={[`${background}00`, background]}
        {...FADE_DIRECTION}
        style={styles.fade}
      />
    </View>
  );
}

/** Takes the day's fields, because an edit of any item gives every day a new identity. */
const DayChip = memo(function DayChip({ tripId, isActive, onSelect, ...day }) {
  const styles = useStyles();
  return (
    <Touchable
      label={`Go to ${formatDayWithDate(day)}`}
      aria-current={isActive}
      onPress={() => onSelect(day.id)}
      style={[styles.chip, isActive && styles.active]}
    >
      <Text variant="label" maxFontSizeMultiplier={1.3}>
        {formatDayName(day)}
      </Text>
      <Text
        variant="caption"
        color={isActive ? 'accentText' : 'textMuted'}
        maxFontSizeMultiplier={1.3}
      >
        {formatDate(day.date, 'EEE d')}
      </Text>
      <PresenceDots tripId={tripId} field="dayId" value={day.id} style={styles.presence} />
    </Touchable>
  );
});

const useStyles = createStyles(({ colors, radii }) => ({
  frame: { flex: 1 },
  fade: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: spacing.lg,
    pointerEvents: 'none',
  },
  list: { padding: spacing.sm, paddingLeft: spacing.lg, paddingTop: spacing.md },
  chip: {
    width: CHIP_WIDTH,
    minHeight: 48,
    marginRight: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    alignItems: 'center',
    justifyContent: 'center',
  },
  presence: { position: 'absolute', top: -5, right: spacing.xs },
  active: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));

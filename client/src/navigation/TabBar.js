import { View } from 'react-native';
import { Avatar } from '../components/Avatar';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useAccount } from '../hooks/useAccount';
import { createStyles } from '../styles/theme';
import { spacing } from '../styles/tokens';
import { TAB_ROUTES } from './tabs';

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  const { userId, profile } = useAccount();

  function selectTab(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  const tabs = state.routes.map((route, index) => {
    const isSelected = index === state.index;
    const { icon } = TAB_ROUTES[index];
    const color = isSelected ? 'primary' : 'textMuted';
    return (
      <Touchable
        key={route.key}
        role="tab"
        label={route.name}
        aria-selected={isSelected}
        onPress={() => selectTab(route)}
        style={[styles.tab, isSelected && styles.selectedTab]}
      >
        {route.name === 'Profile' && profile.avatarKey ? (
          <Avatar
            userId={userId}
            name={profile.displayName}
            avatarKey={profile.avatarKey}
            size={24}
          />
        ) : (
          <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
        )}
        <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {route.name}
        </Text>
      </Touchable>
    );
  });
  const middleIndex = Math.ceil(tabs.length / 2);

  return (
    <View role="navigation" style={[styles.bar, { bottom: Math.max(insets.bottom, spacing.md) }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.slice(0, middleIndex)}
      </View>
      <Touchable
        label="New trip"
        onPress={() => navigation.navigate('NewTrip')}
        style={styles.createButton}
      >
        <Icon name="add" size={28} color="onAccent" />
      </Touchable>
      <View role="tablist" style={styles.tabs}>
        {tabs.slice(middleIndex)}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, sizes }) => ({
  bar: {
    ...shadows.floating,
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    height: sizes.tabBar,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  tabs: { flex: 1, flexDirection: 'row', justifyContent: 'space-around' },
  tab: {
    flex: 1,
    maxWidth: 104,
    height: 54,
    borderRadius: radii.lg,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  selectedTab: { backgroundColor: colors.surfaceMuted },
  createButton: {
    width: 50,
    height: 50,
    borderRadius: 17,
    backgroundColor: colors.accent,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

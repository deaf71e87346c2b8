import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, tones } from '../../theme/colors';
import { column, radius, space } from '../../theme/layout';
import { Text } from '../design/Text';
import { Touchable } from '../design/Touchable';

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.sm) }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const { title, tabBarIcon, tabBarBadge, tabBarAccessibilityLabel } =
            descriptors[route.key]?.options ?? {};
          const focused = index === state.index;
          const color = focused ? tones.rose.ink : colors.quiet;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={focused}
              aria-label={tabBarAccessibilityLabel ?? title}
              onPress={() => navigation.navigate(route.name)}
              style={styles.tab}
            >
              {/* Android would flatten a capsule without colour away, and bring it back without its corners. */}
              <View collapsable={false} style={[styles.capsule, focused && styles.focused]}>
                {tabBarIcon?.({ focused, color, size: 24 })}
                {tabBarBadge !== undefined && (
                  <View style={styles.badge}>
                    <Text variant="tab" color={colors.onSolid} maxFontSizeMultiplier={1} isCentred>
                      {tabBarBadge}
                    </Text>
                  </View>
                )}
              </View>
              <Text
                variant="tab"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.2}
              >
                {title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingTop: space.sm,
    borderTopStartRadius: radius.card,
    borderTopEndRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: '0 -2px 12px rgba(42, 38, 36, 0.08)',
  },
  tabs: { ...column, flexDirection: 'row', paddingHorizontal: space.xs },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2 },
  capsule: {
    width: 54,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
  },
  focused: { backgroundColor: tones.rose.tint },
  badge: {
    position: 'absolute',
    top: -4,
    end: 0,
    minWidth: 18,
    paddingHorizontal: space.xs,
    paddingVertical: 1.5,
    borderRadius: radius.pill,
    backgroundColor: tones.rose.solid,
  },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { tones } from '../../theme/colors';
import { space, TOUCH_TARGET } from '../../theme/layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  link?: { label: string; onPress: () => void };
  children?: ReactNode;
}

export function Section({ title, link, children }: Props): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text variant="section" role="heading" style={styles.title}>
          {title}
        </Text>
        {link && (
          <Touchable onPress={link.onPress} aria-label={`${title}: ${link.label}`} style={styles.link}>
            <Text variant="label" color={tones.rose.ink}>
              {link.label}
            </Text>
          </Touchable>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.md, marginTop: space.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flex: 1 },
  // The target is taller than the heading, without pushing the heading's neighbours away.
  link: {
    minWidth: TOUCH_TARGET,
    maxWidth: '50%',
    minHeight: TOUCH_TARGET,
    marginVertical: -space.md,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});

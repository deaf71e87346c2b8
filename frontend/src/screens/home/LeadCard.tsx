import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '../../components/design/Button';
import { Text } from '../../components/design/Text';
import { colors, tones, type Tone } from '../../theme/colors';
import { radius, space } from '../../theme/layout';

interface Props {
  tone: Tone;
  lead: string;
  title: string;
  note?: string | null;
  beside?: ReactNode;
  action: ButtonProps;
}

/** The one solid card at the top of Home: the next thing to do. */
export function LeadCard({ tone, lead, title, note, beside, action }: Props): ReactNode {
  return (
    <View style={[styles.card, { backgroundColor: tones[tone].solid }]}>
      <View style={styles.heading}>
        <View style={styles.words}>
          <Text variant="overline" color={colors.onSolid}>
            {lead}
          </Text>
          <Text variant="heading" color={colors.onSolid}>
            {title}
          </Text>
          {note ? (
            <Text color={colors.onSolid} numberOfLines={3}>
              {note}
            </Text>
          ) : null}
        </View>
        {beside}
      </View>
      <Button {...action} tone={tone} look="white" />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.lg, borderRadius: radius.card },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1, gap: 2 },
});

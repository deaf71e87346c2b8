import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useServices } from '../../providers/client-context';
import { colors, tones, type Tone } from '../../theme/colors';
import { radius, space } from '../../theme/layout';
import { Button } from '../design/Button';
import { Icon, type IconName } from '../design/Icon';
import { Text } from '../design/Text';

export interface Question {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The label of the button that says yes. */
  action: string;
  cancel?: string;
}

interface Props {
  question: Question;
  onAnswer: (isYes: boolean) => void;
}

// Not a native Modal: iOS drops a camera or picker that is opened while one is still closing.
export function Dialog({ question, onAnswer }: Props): ReactNode {
  const { icon, tone = 'rose', title, message, action, cancel } = question;
  const { t } = useTranslation();
  const { system } = useServices();
  useEffect(() => system.onBackPress(() => onAnswer(false)), [system, onAnswer]);

  return (
    <View role="dialog" aria-modal aria-label={title} style={[StyleSheet.absoluteFill, styles.scrim]}>
      <ScrollView contentContainerStyle={styles.centre}>
        <View style={styles.panel}>
          <View style={[styles.circle, { backgroundColor: tones[tone].tint }]}>
            <Icon name={icon} size={30} color={tones[tone].ink} />
          </View>
          <Text variant="section" role="heading" isCentred>
            {title}
          </Text>
          <Text color={colors.quiet} isCentred>
            {message}
          </Text>
          <Button label={action} tone={tone} onPress={() => onAnswer(true)} />
          <Button
            label={cancel ?? t('common.cancel')}
            tone="plain"
            look="soft"
            onPress={() => onAnswer(false)}
          />
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xl,
    paddingVertical: 64,
  },
  panel: {
    width: '100%',
    maxWidth: 380,
    gap: space.md,
    padding: space.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  circle: {
    width: 64,
    height: 64,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});

import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/design/Chip';
import { Text } from '../../components/design/Text';
import { Cloud } from '../../components/scenes/Cloud';
import { Pond } from '../../components/scenes/Pond';
import { chooseLanguage } from '../../features/language';
import { useAction } from '../../hooks/useAction';
import { useLanguage } from '../../hooks/useLanguage';
import { useClient } from '../../providers/client-context';
import { colors, duckColors, sceneColors, tones } from '../../theme/colors';
import { column, radius, space } from '../../theme/layout';
import { LANGUAGE_NAMES, LanguageSheet } from './LanguageSheet';

const DUCKS = [
  { color: duckColors.purple, size: 46 },
  { color: duckColors.blue, size: 48 },
  { color: duckColors.yellow, size: 52 },
  { color: colors.card, size: 90 },
];

export function WelcomeScene({ title, tagline }: { title: string; tagline: string }): ReactNode {
  const client = useClient();
  const language = useLanguage();
  const [isChoosing, setIsChoosing] = useState(false);
  const choose = useAction((chosen: typeof language) => chooseLanguage(client, chosen));

  return (
    <View style={styles.sky}>
      <View style={styles.sun} />
      <Cloud top={52} start={30} />
      <Cloud top={6} start="48%" />
      <View style={styles.words}>
        <View style={styles.language}>
          <Chip icon="language" label={LANGUAGE_NAMES[language]} onPress={() => setIsChoosing(true)} />
        </View>
        <Text variant="display" role="heading" color={tones.rose.ink} maxFontSizeMultiplier={1.3} isCentred>
          {title}
        </Text>
        <Text color={colors.quiet} isCentred>
          {tagline}
        </Text>
      </View>
      <Pond ducks={DUCKS} height={124} />
      {isChoosing && (
        <LanguageSheet current={language} onChoose={choose.run} onClose={() => setIsChoosing(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { backgroundColor: sceneColors.sky },
  sun: {
    position: 'absolute',
    top: 20,
    start: 20,
    width: 56,
    height: 56,
    borderRadius: radius.pill,
    backgroundColor: sceneColors.sun,
  },
  words: { ...column, paddingTop: space.xl },
  language: { alignItems: 'flex-end', marginBottom: space.xl },
});

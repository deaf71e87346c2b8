import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/design/Icon';
import { Photo } from '../../components/design/Photo';
import { Touchable } from '../../components/design/Touchable';
import { colors } from '../../theme/colors';
import { radius, space } from '../../theme/layout';

const TALLEST = 3 / 4;
const WIDEST = 4 / 3;

/** A photo across the screen, which opens full screen when tapped. */
export function LargePhoto({ path, title }: { path: string; title: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The frame follows the photo, so that nothing a verdict might rest on is cropped away.
  const [shape, setShape] = useState(1);
  const aspectRatio = Math.min(Math.max(shape, TALLEST), WIDEST);
  return (
    <Touchable
      aria-label={t('photo.open', { title })}
      onPress={() => navigation.navigate('Photo', { path, title })}
    >
      <Photo path={path} size="full" onShape={setShape} style={{ width: '100%', aspectRatio }} />
      <View style={styles.corner}>
        <Icon name="expand" size={18} color={colors.onSolid} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    bottom: space.md,
    end: space.md,
    padding: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
  },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/design/Icon';
import { Photo } from '../../components/design/Photo';
import { Touchable } from '../../components/design/Touchable';
import { colors } from '../../theme/colors';
import { radius, space } from '../../theme/layout';

interface Props {
  path: string;
  title: string;
  fit?: 'cover' | 'contain';
}

/** A photo across the screen, which opens full screen when tapped. */
export function LargePhoto({ path, title, fit }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t('photo.open', { title })}
      onPress={() => navigation.navigate('Photo', { path, title })}
    >
      <Photo path={path} size="full" fit={fit} style={styles.photo} />
      <View style={styles.corner}>
        <Icon name="expand" size={18} color={colors.onSolid} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 1.15 },
  corner: {
    position: 'absolute',
    bottom: space.md,
    end: space.md,
    padding: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
  },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { IconButton } from '../../components/design/IconButton';
import { Photo } from '../../components/design/Photo';
import { ScreenFrame } from '../../components/design/ScreenFrame';
import type { ScreenProps } from '../../navigation/stack';
import { colors } from '../../theme/colors';
import { useZoom } from './useZoom';

export function PhotoScreen({ route }: ScreenProps<'Photo'>): ReactNode {
  const { path, title } = route.params;
  const { t } = useTranslation();
  const zoom = useZoom();
  return (
    <ScreenFrame
      title={title}
      control={<IconButton icon="search" label={t('photo.zoom')} onPress={zoom.toggle} />}
    >
      <GestureDetector gesture={zoom.gesture}>
        <View collapsable={false} style={styles.viewport}>
          <Animated.View style={[styles.filling, zoom.style]}>
            <Photo path={path} label={title} size="full" fit="contain" style={styles.photo} />
          </Animated.View>
        </View>
      </GestureDetector>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden', backgroundColor: colors.text },
  filling: { flex: 1 },
  photo: { flex: 1, borderRadius: 0, backgroundColor: colors.text },
});

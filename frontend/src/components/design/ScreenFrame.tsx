import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../theme/colors';
import { column, space } from '../../theme/layout';
import { useSky } from '../scenes/sky';
import { Header } from './Header';

export interface FrameProps {
  /** Gives the screen a header with a back button. */
  title?: string;
  /** One control at the end of that header. */
  control?: ReactNode;
  /** In place of a title: a picture band that scrolls away, such as a `SceneHeader`. */
  scene?: ReactNode;
  /** Pinned under the body, and above the keyboard. */
  footer?: ReactNode;
}

/** What `Screen` and `ListScreen` put around their scrolling body. */
export function ScreenFrame({
  title,
  control,
  scene,
  footer,
  children,
}: FrameProps & { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const sky = useSky();
  const isOnTab = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <View style={[styles.page, { paddingBottom: isOnTab ? 0 : insets.bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <View style={{ height: insets.top, backgroundColor: scene ? sky : colors.page }} />
        {title !== undefined && <Header title={title} control={control} />}
        {children}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  footer: { ...column, gap: space.sm, paddingTop: space.sm, paddingBottom: space.lg },
});

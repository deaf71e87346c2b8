import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { column, space } from '../../theme/layout';
import { ScreenFrame, type FrameProps } from './ScreenFrame';

interface Props extends FrameProps {
  children: ReactNode;
  isCentred?: boolean;
}

export function Screen({ children, isCentred = false, ...frame }: Props): ReactNode {
  return (
    <ScreenFrame {...frame}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {frame.scene}
        <View style={[styles.body, isCentred && styles.centred]}>{children}</View>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  centred: { justifyContent: 'center' },
  body: { ...column, flexGrow: 1, gap: space.md, paddingTop: space.xs, paddingBottom: space.xl },
});

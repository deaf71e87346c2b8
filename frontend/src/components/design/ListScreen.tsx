import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { column, space } from '../../theme/layout';
import { ScreenFrame, type FrameProps } from './ScreenFrame';

interface Props<Item> extends FrameProps {
  items: Item[];
  keyOf: (item: Item) => string;
  /** Cells are recycled, so an item must keep no state of its own. */
  renderItem: (item: Item) => ReactNode;
  above?: ReactNode;
  below?: ReactNode;
  whenEmpty?: ReactNode;
  onEndReached?: () => void;
}

// Otherwise a new first item would arrive out of sight, above the top.
const FOLLOW_THE_TOP = { disabled: true };

/** A screen whose list can grow long: only the items in view are drawn. */
export function ListScreen<Item>({
  items,
  keyOf,
  renderItem,
  above,
  below,
  whenEmpty,
  onEndReached,
  ...frame
}: Props<Item>): ReactNode {
  return (
    <ScreenFrame {...frame}>
      <FlashList
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item }) => <View style={styles.block}>{renderItem(item)}</View>}
        onEndReached={onEndReached}
        maintainVisibleContentPosition={FOLLOW_THE_TOP}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <>
            {frame.scene}
            <View style={[styles.block, styles.top]}>
              {above}
              {items.length === 0 && whenEmpty}
            </View>
          </>
        }
        ListFooterComponent={<View style={styles.block}>{below}</View>}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  block: { ...column, gap: space.md, paddingBottom: space.md },
  top: { paddingTop: space.xs },
});

import { sortBy } from '@duckrow/domain/lists';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMembers } from '../../hooks/useRecords';
import { colors } from '../../theme/colors';
import { column, space } from '../../theme/layout';
import { Text } from '../design/Text';
import { Cloud } from './Cloud';
import { Pond } from './Pond';
import { useSky } from './sky';

interface Props {
  /** The small line above the title. */
  lead: string;
  title: string;
  control?: ReactNode;
}

/** The top of a tab: its title in the sky, and the family swimming below. */
export function SceneHeader({ lead, title, control }: Props): ReactNode {
  const sky = useSky();
  const ducks = useMembers().map((member) => ({
    color: member.avatarColor,
    size: member.role === 'parent' ? 56 : 40,
  }));
  return (
    <View style={{ backgroundColor: sky }}>
      <Cloud top={4} start="62%" />
      <View style={styles.heading}>
        <View style={styles.words}>
          <Text variant="label" color={colors.quiet} numberOfLines={2}>
            {lead}
          </Text>
          <Text variant="title" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
        </View>
        {control}
      </View>
      <Pond ducks={sortBy(ducks, (duck) => duck.size)} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { ...column, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingTop: space.xl },
  words: { flex: 1 },
});

import type { Member } from '@duckrow/domain/members';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, tones } from '../../theme/colors';
import { radius, space } from '../../theme/layout';
import { Avatar } from '../design/Avatar';
import { Icon } from '../design/Icon';
import { Inline } from '../design/Inline';
import { Text } from '../design/Text';
import { Touchable } from '../design/Touchable';

interface Props {
  members: Member[];
  role: 'checkbox' | 'radio';
  isChosen: (id: string) => boolean;
  onChoose: (id: string) => void;
}

export function MemberTiles({ members, role, isChosen, onChoose }: Props): ReactNode {
  return (
    <Inline>
      {members.map(({ id, displayName, avatarColor }) => (
        <Touchable
          key={id}
          role={role}
          aria-label={displayName}
          aria-checked={isChosen(id)}
          onPress={() => onChoose(id)}
          style={[styles.tile, isChosen(id) && styles.chosen]}
        >
          <Avatar color={avatarColor} size={40} />
          <View style={styles.caption}>
            {isChosen(id) && <Icon name="checkmark" size={16} color={colors.text} />}
            <Text variant="name" numberOfLines={1} style={styles.name}>
              {displayName}
            </Text>
          </View>
        </Touchable>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    alignItems: 'center',
    gap: 2,
    padding: space.sm,
    borderRadius: radius.field,
    borderWidth: 2,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: tones.purple.solid, backgroundColor: tones.purple.tint },
  caption: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.xs },
  name: { flexShrink: 1 },
});

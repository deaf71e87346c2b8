import type { Member } from '@duckrow/domain/members';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/design/Avatar';
import { Inline } from '../../components/design/Inline';
import { Text } from '../../components/design/Text';
import { WaitingPill } from '../../components/feedback/WaitingPill';
import { useIsWaiting } from '../../hooks/useRecords';
import { space } from '../../theme/layout';
import { useRoleLine } from './useRoleLine';

export function MemberPortrait({ member }: { member: Member }): ReactNode {
  const roleLine = useRoleLine(member);
  const isWaiting = useIsWaiting(member.id);
  return (
    <View style={styles.portrait}>
      <Avatar color={member.avatarColor} size={104} />
      <Text variant="heading" isCentred style={styles.name}>
        {member.displayName}
      </Text>
      <Text variant="support" isCentred>
        {roleLine}
      </Text>
      {isWaiting && (
        <Inline>
          <WaitingPill />
        </Inline>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  portrait: { alignItems: 'center', gap: space.xs, paddingBottom: space.sm },
  name: { alignSelf: 'stretch' },
});

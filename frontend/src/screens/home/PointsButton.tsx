import type { Member } from '@duckrow/domain/members';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/design/Icon';
import { Text } from '../../components/design/Text';
import { Touchable } from '../../components/design/Touchable';
import { useFormats } from '../../providers/FormatsProvider';
import { tones } from '../../theme/colors';
import { radius, space, TOUCH_TARGET } from '../../theme/layout';

export function PointsButton({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t('points.count', { count: member.points })}
      onPress={() => navigation.navigate('Points', { memberId: member.id })}
      style={styles.badge}
    >
      <Icon name="star" size={16} color={tones.gold.ink} />
      <Text variant="name" color={tones.gold.ink} maxFontSizeMultiplier={1.3}>
        {formats.number(member.points)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    backgroundColor: tones.gold.tint,
  },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { column, space } from '../../theme/layout';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title: string;
  control?: ReactNode;
}

/** The top of every screen that is not a tab. */
export function Header({ title, control }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label={t('common.back')} onPress={() => navigation.goBack()} />
      <Text
        variant="heading"
        role="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </Text>
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...column,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
  title: { flex: 1 },
});

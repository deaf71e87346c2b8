import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { tones } from '../../theme/colors';
import { space } from '../../theme/layout';

export function Spinner({ size = 'large' }: { size?: 'small' | 'large' }): ReactNode {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      size={size}
      color={tones.rose.solid}
      accessibilityLabel={t('common.loading')}
      style={{ margin: space.md }}
    />
  );
}

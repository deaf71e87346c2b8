import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/design/Text';
import { useOtherZoneName } from '../../hooks/useTime';

/** Names the family's zone on a phone whose clock shows another time. */
export function ZoneNote(): ReactNode {
  const { t } = useTranslation();
  const zone = useOtherZoneName();
  return zone ? <Text variant="support">{t('time.inZone', { zone })}</Text> : null;
}

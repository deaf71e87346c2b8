import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOtherZoneName } from '../../hooks/useTime';
import { Notice } from './Notice';

/** Names the family's zone beside times of day. Nothing while this phone's clock agrees with it. */
export function ZoneNotice(): ReactNode {
  const { t } = useTranslation();
  const zone = useOtherZoneName();
  if (!zone) return null;
  return <Notice tone="plain" icon="globe" message={t('time.inZone', { zone })} />;
}

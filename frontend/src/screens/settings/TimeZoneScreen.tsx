import { isTimeZone, wallClockAt } from '@duckrow/domain/time/zones';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Failure } from '../../api/failure';
import { Card } from '../../components/design/Card';
import { ListScreen } from '../../components/design/ListScreen';
import { Pill } from '../../components/design/Pill';
import { Row } from '../../components/design/Row';
import { useConfirm } from '../../components/feedback/DialogProvider';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Field } from '../../components/forms/Field';
import { TextBox } from '../../components/forms/TextBox';
import { cityOfZone, countryOfZone, searchZones } from '../../features/family/zone-search';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useTime';
import { dotted } from '../../i18n/formats';
import type { ScreenProps } from '../../navigation/stack';
import { useFormats } from '../../providers/FormatsProvider';
import { useClient, useServices } from '../../providers/client-context';
import { useFamily } from '../../providers/membership-context';

function ZoneCard({ zone, onChoose }: { zone: string; onChoose: (zone: string) => void }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const now = useNow();
  const isCurrent = zone === useFamily().timezone;
  const isThisPhones = zone === useServices().system.timeZone();
  // An older phone may not know the newest zones.
  const timeThere = isTimeZone(zone) && formats.time(wallClockAt(now, zone).time);

  return (
    <Card hasRows accent={isCurrent ? 'purple' : undefined}>
      <Row
        title={cityOfZone(zone)}
        detail={dotted(countryOfZone(zone), timeThere, isThisPhones && !isCurrent && t('timeZone.thisPhone'))}
        trailing={isCurrent && <Pill icon="checkmark" tone="purple" label={t('timeZone.current')} />}
        onPress={isCurrent ? undefined : () => onChoose(zone)}
      />
    </Card>
  );
}

export function TimeZoneScreen({ navigation }: ScreenProps<'TimeZone'>): ReactNode {
  const { t } = useTranslation();
  const { outbox, services } = useClient();
  const confirm = useConfirm();
  const family = useFamily();
  const [typed, setTyped] = useState('');
  const likeliest = typed.trim() === '' ? [family.timezone, services.system.timeZone()] : [];
  const zones = [...new Set([...likeliest, ...searchZones(typed)])];

  const choose = useAction(async (timezone: string) => {
    if (!isTimeZone(timezone)) throw new Failure('unknown-time-zone');
    const isSure = await confirm({
      icon: 'earth',
      title: t('timeZone.changeTitle', { zone: cityOfZone(timezone) }),
      message: t('timeZone.changeMessage'),
      action: t('timeZone.change'),
    });
    if (!isSure) return;
    await outbox.add('editFamily', { id: family.id, changes: { timezone } });
    navigation.goBack();
  });

  return (
    <ListScreen
      title={t('timeZone.title')}
      items={zones}
      keyOf={(zone) => zone}
      renderItem={(zone) => <ZoneCard zone={zone} onChoose={choose.run} />}
      above={
        <Field label={t('timeZone.search')}>
          <TextBox kind="name" label={t('timeZone.search')} value={typed} onChange={setTyped} />
        </Field>
      }
      whenEmpty={<EmptyState message={t('timeZone.noMatch')} />}
    />
  );
}

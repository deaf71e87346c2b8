import type { Member } from '@duckrow/domain/members';
import { useTranslation } from 'react-i18next';
import { dotted } from '../../i18n/formats';
import { useMe } from '../../providers/membership-context';

/** The line under a member's name, such as "Parent · You". */
export function useRoleLine(member: Member): string {
  const { t } = useTranslation();
  const me = useMe();
  return dotted(
    t(`family.role.${member.role}`),
    member.id === me.id && t('family.you'),
    me.role === 'parent' && !member.hasEmail && t('family.noEmail'),
  );
}

import type { FamilyScope } from '../../context';

export function forgetMemberInDeadlines(_scope: FamilyScope, _memberId: string): void {}

import type { FamilyScope } from '../../context';

export function forgetMemberInCompetitions(_scope: FamilyScope, _memberId: string): void {}

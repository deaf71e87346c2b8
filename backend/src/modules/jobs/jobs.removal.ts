import type { FamilyScope } from '../../context';

export function forgetMemberInJobs(_scope: FamilyScope, _memberId: string): void {}

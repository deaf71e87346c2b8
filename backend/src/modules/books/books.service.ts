import type { FamilyScope } from '../../context';

export function forgetMemberInBooks(_scope: FamilyScope, _memberId: string): void {}

import type { FamilyScope } from '../../context';

export function forgetMemberInReminders(_scope: FamilyScope, _memberId: string): void {}

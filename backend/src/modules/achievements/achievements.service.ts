import type { FamilyScope } from '../../context';

export function forgetMemberInAchievements(_scope: FamilyScope, _memberId: string): void {}

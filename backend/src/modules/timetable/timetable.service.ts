import type { FamilyScope } from '../../context';

export function forgetMemberInTimetable(_scope: FamilyScope, _memberId: string): void {}

import type { FamilyScope } from '../../context';

export function pushUnscheduledWarnings(_scope: FamilyScope): void {}

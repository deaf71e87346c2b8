import type { FamilyScope } from '../../context';

export function finishDueCompetitions(_scope: FamilyScope): void {}

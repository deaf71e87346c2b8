import type { FamilyScope } from '../../context';

export function openJobWeeks(_scope: FamilyScope): void {}

export function moveJobsToNewZone(_scope: FamilyScope): void {}

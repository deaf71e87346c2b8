import type { FamilyScope } from '../../context';

export function nudgeAboutWaitingPhotos(_scope: FamilyScope): void {}

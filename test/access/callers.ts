export const PARENT = ['parent'];
export const CHILD = ['child'];
export const PARENT_OR_CHILD = ['parent', 'child'];
export const FAMILY = ['parent', 'child', 'sibling'];

// These suit a request that names nothing of this family's, so that another family's is about its own.
export const ANY_PARENT = ['parent', 'otherFamily'];
export const ANY_MEMBER = [...FAMILY, 'otherFamily'];
export const ANY_ACCOUNT = [...ANY_MEMBER, 'newcomer'];
export const ANYONE = [...ANY_ACCOUNT, 'stranger'];

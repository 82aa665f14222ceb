import type { coursework as english } from '../en/coursework';

export const coursework: typeof english = {};

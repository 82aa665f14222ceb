import type { university as english } from '../en/university';

export const university: typeof english = {};

import type { discussions as english } from '../en/discussions';

export const discussions: typeof english = {};

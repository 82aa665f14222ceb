import type { Plan } from './user';

export const MAX_BROWSER_COUNT_BY_PLAN: Record<Plan, number> = { free: 0, lite: 1, pro: 5 };

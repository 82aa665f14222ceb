import { getActivePlan, type Plan, type User } from './user';

export const MAX_BROWSER_COUNT_BY_PLAN: Record<Plan, number> = { free: 0, lite: 1, pro: 5 };

const PLAN_RANKS: Record<Plan, number> = { free: 0, lite: 1, pro: 2 };

export interface PlanPeriod {
  plan: Plan;
  planExpiresAt: number;
}

export function outranksPlan(plan: Plan, otherPlan: Plan): boolean {
  return PLAN_RANKS[plan] > PLAN_RANKS[otherPlan];
}

/** True when `period` is unexpired and either outranks the active plan or extends it. */
export function improvesPlan(
  current: Pick<User, 'plan' | 'planExpiresAt'>,
  period: PlanPeriod,
  nowMs: number,
): boolean {
  if (getActivePlan(period, nowMs) === 'free') return false;
  const activePlan = getActivePlan(current, nowMs);
  if (period.plan !== activePlan) return outranksPlan(period.plan, activePlan);
  return current.planExpiresAt !== null && period.planExpiresAt > current.planExpiresAt;
}

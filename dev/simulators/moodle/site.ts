import type { SimulatorRequest } from '../http';
import type { PlatformActivity, PlatformSession, PlatformState } from '../learningPlatform/state';

export interface MoodleState extends PlatformState {
  startedAt: number;
  isPolicyPending: boolean;
}

/** One call of an AJAX batch. */
export interface FunctionCall {
  state: MoodleState;
  session: PlatformSession;
  request: SimulatorRequest;
  args: Record<string, unknown>;
}

export function getSesskey(session: PlatformSession): string {
  return session.token.slice(0, 10);
}

export function getModuleName(activity: PlatformActivity): string {
  return activity.kind === 'quiz' ? 'quiz' : 'assign';
}

export function getActivityPath(activity: PlatformActivity): string {
  return `/mod/${getModuleName(activity)}/view.php?id=${activity.id}`;
}

export function toSeconds(milliseconds: number): number {
  return Math.round(milliseconds / 1000);
}

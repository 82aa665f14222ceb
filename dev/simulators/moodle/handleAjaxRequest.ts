import { z } from 'zod';

import { createJsonResponse, type SimulatorRequest, type SimulatorResponse } from '../http';
import type { PlatformSession } from '../learningPlatform/state';
import { AJAX_FUNCTIONS } from './ajaxFunctions';
import { getSesskey, type FunctionCall, type MoodleState } from './site';

const batchSchema = z.array(
  z.object({ methodname: z.string(), args: z.record(z.string(), z.unknown()) }),
);

function createFailure(errorcode: string): unknown {
  return { error: true, exception: { message: `error/${errorcode}`, errorcode } };
}

function findErrorCode(methodname: string, call: FunctionCall): string | undefined {
  const { state, session, request, args } = call;
  const sesskey = request.url.searchParams.get('sesskey');
  if (sesskey === null) return 'missingparam';
  if (sesskey !== getSesskey(session)) return 'invalidsesskey';
  if (methodname.startsWith('core_session_')) return undefined;
  if (state.isInMaintenance) return 'requireloginerror';
  if (state.isPolicyPending) return 'sitepolicynotagreed';
  const course = state.courses.find(({ id }) => id === String(args.courseid));
  return course && state.deniedCourseCodes.has(course.code) ? 'requireloginerror' : undefined;
}

/** Every failure has status 200, and a batch stops at its first failure. */
export function handleAjaxRequest(
  state: MoodleState,
  session: PlatformSession | undefined,
  request: SimulatorRequest,
): SimulatorResponse {
  if (session === undefined) return createJsonResponse([createFailure('servicerequireslogin')]);

  const results: unknown[] = [];
  for (const { methodname, args } of batchSchema.parse(JSON.parse(request.body))) {
    const runFunction = AJAX_FUNCTIONS[methodname];
    if (runFunction === undefined) {
      return createJsonResponse({ error: 'Unknown function', errorcode: 'invalidrecord' });
    }
    const call = { state, session, request, args };
    const errorCode = findErrorCode(methodname, call);
    if (errorCode !== undefined) return createJsonResponse([...results, createFailure(errorCode)]);
    results.push({ error: false, data: runFunction(call) });
  }
  return createJsonResponse(results);
}

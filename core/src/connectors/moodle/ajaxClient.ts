import { z } from 'zod';

import { PortalError, type PortalFailure } from '../../portal/PortalError';
import { parsePortalData, parsePortalJson } from '../parsePortalData';
import type { PortalContext } from '../portalContext';
import { sendMoodleRequest } from './sendMoodleRequest';

const BATCH_TIMEOUT_MS = 20_000;
/** Moodle runs the calls of a batch in sequence, so each one extends the timeout. */
const CALL_TIMEOUT_MS = 1000;

export interface AjaxCall {
  methodname: string;
  args: Record<string, unknown>;
}

const exceptionSchema = z.object({ errorcode: z.string() });
const ajaxResultSchema = z.discriminatedUnion('error', [
  z.object({ error: z.literal(false), data: z.unknown() }),
  z.object({ error: z.literal(true), exception: exceptionSchema }),
]);
export type AjaxResult = z.infer<typeof ajaxResultSchema>;

/** Some failures replace the whole result array with one exception. */
const batchResponseSchema = z.union([z.array(ajaxResultSchema).min(1), exceptionSchema]);

/** The error codes that fail every call of a session. */
const SESSION_FAILURES: Record<string, PortalFailure> = {
  servicerequireslogin: 'session_expired',
  sitepolicynotagreed: 'action_required',
  invalidsesskey: 'unrecognized',
  missingparam: 'unrecognized',
};

function createAjaxError(errorCode: string): PortalError {
  const failure = SESSION_FAILURES[errorCode] ?? 'unrecognized';
  return new PortalError(failure, `AJAX call failed with errorcode ${errorCode}`);
}

export function getErrorCode(result: AjaxResult | undefined): string | undefined {
  return result?.error ? result.exception.errorcode : undefined;
}

export function parseResult<Value>(
  schema: z.ZodType<Value>,
  result: AjaxResult | undefined,
): Value {
  if (result?.error) throw createAjaxError(result.exception.errorcode);
  return parsePortalData(schema, result?.data);
}

/** The status is not checked: a guest gets a 404 page, which has a sesskey too. */
async function refreshSesskey(context: PortalContext): Promise<string> {
  const { body, status } = await sendMoodleRequest(context, '/user/preferences.php');
  const sesskey = /M\.cfg\s*=.*?"sesskey":"(\w+)"/.exec(body)?.[1];
  if (sesskey === undefined) {
    throw new PortalError('unrecognized', `Page with status ${status} has no M.cfg.sesskey`);
  }
  context.sessionValues.sesskey = sesskey;
  return sesskey;
}

async function postBatch(
  context: PortalContext,
  calls: AjaxCall[],
  sesskey: string,
): Promise<AjaxResult[]> {
  const response = await sendMoodleRequest(context, `/lib/ajax/service.php?sesskey=${sesskey}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(calls.map((call, index) => ({ index, ...call }))),
    timeoutMs: BATCH_TIMEOUT_MS + calls.length * CALL_TIMEOUT_MS,
  });
  const results = parsePortalJson(batchResponseSchema, response.body);
  if (!Array.isArray(results)) throw createAjaxError(results.errorcode);
  return results;
}

/** Moodle stops a batch at its first failure, which is then the last result. */
async function sendBatch(context: PortalContext, calls: AjaxCall[]): Promise<AjaxResult[]> {
  const sesskey = context.sessionValues.sesskey ?? (await refreshSesskey(context));
  let results = await postBatch(context, calls, sesskey);
  if (getErrorCode(results.at(-1)) === 'invalidsesskey') {
    results = await postBatch(context, calls, await refreshSesskey(context));
  }
  const errorCode = getErrorCode(results.at(-1));
  if (errorCode !== undefined && errorCode in SESSION_FAILURES) throw createAjaxError(errorCode);
  return results;
}

/** Returns one result for each call; the calls after a failed one are sent again. */
export async function callFunctions(
  context: PortalContext,
  calls: AjaxCall[],
): Promise<AjaxResult[]> {
  const results: AjaxResult[] = [];
  while (results.length < calls.length) {
    results.push(...(await sendBatch(context, calls.slice(results.length))));
  }
  return results;
}

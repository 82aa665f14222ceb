/** These parsers build no DOM: they run on a large page between two registration requests. */
import { z } from 'zod';

import { tryParseJson } from './responses';
import { registrationModelSchema, type RegistrationModel } from './schemas';

const MAX_MESSAGE_ENTRY_LENGTH = 60;

const summaryModelsSchema = z.array(registrationModelSchema);

export function parseMetaContent(html: string, name: string): string | undefined {
  const tag = new RegExp(`<meta\\s[^>]*name=["']${name}["'][^>]*>`).exec(html)?.[0] ?? '';
  return /content=(["'])(.*?)\1/.exec(tag)?.[2]?.trim();
}

/** The pattern of the page's locale, such as `MM/dd/yyyy`. */
export function parseDateFormat(html: string): string | undefined {
  const keyIndex = html.indexOf('"default.date.format"');
  if (keyIndex === -1) return undefined;
  return /:\s*"([^"]+)"/.exec(html.slice(keyIndex, keyIndex + MAX_MESSAGE_ENTRY_LENGTH))?.[1];
}

/**
 * The student's rows in the script object `window.bootstraps`. A missing or unreadable list is empty,
 * which is safe because Banner refuses to stage a section twice.
 */
export function parseSummaryModels(html: string): RegistrationModel[] {
  const keyIndex = html.indexOf('summaryModels:');
  const nextKeyIndex = html.indexOf('summaryDisplayConfig', keyIndex);
  if (keyIndex === -1 || nextKeyIndex === -1) return [];
  const json = html.slice(html.indexOf('[', keyIndex), html.lastIndexOf(']', nextKeyIndex) + 1);
  return tryParseJson(json, summaryModelsSchema) ?? [];
}

import { de } from './de';
import { en } from './en';

export type MessageName = keyof typeof en;

/** Follows the order of the student's languages, as the app does; `chrome.i18n` follows only Chrome's own. */
const messages =
  navigator.languages.flatMap((tag) =>
    [en, de].filter(({ language }) => language === tag.split('-')[0]),
  )[0] ?? en;

export function getMessage(messageName: MessageName, name = ''): string {
  return messages[messageName].replace('{{name}}', () => name);
}

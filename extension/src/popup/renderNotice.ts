import type { NoticeName, PopupCommand } from '../linkState';
import { createIconTile, type IconName, type Tone } from './createIconTile';
import { createButton, createTexts } from './elements';
import { getMessage, type MessageName } from './messages/getMessage';

const NOTICES: Record<NoticeName, { icon: IconName; tone: Tone; button: MessageName }> = {
  filled: { icon: 'check', tone: 'success', button: 'done' },
  declined: { icon: 'cross', tone: 'neutral', button: 'back' },
  timeout: { icon: 'clock', tone: 'warning', button: 'retry' },
  throttled: { icon: 'clock', tone: 'neutral', button: 'back' },
  revoked: { icon: 'unlink', tone: 'danger', button: 'pairAgain' },
  inactive: { icon: 'pause', tone: 'warning', button: 'retry' },
  offline: { icon: 'offline', tone: 'neutral', button: 'retry' },
  error: { icon: 'alert', tone: 'danger', button: 'retry' },
};

export function renderNotice(
  name: NoticeName,
  sendCommand: (command: PopupCommand) => void,
): Node[] {
  const { icon, tone, button } = NOTICES[name];
  const unpair = (): void => sendCommand({ type: 'unpair' });

  function handleClick(): void {
    if (name === 'filled') window.close();
    else if (name === 'revoked') unpair();
    else sendCommand({ type: 'refresh' });
  }

  return [
    createIconTile(icon, tone),
    ...createTexts(getMessage(`${name}Title`), getMessage(`${name}Message`)),
    createButton('primary', button, handleClick),
    ...(name === 'inactive' ? [createButton('text', 'unpair', unpair)] : []),
  ];
}

import type { PopupCommand } from '../linkState';
import { LinkController } from './LinkController';

// Chrome wakes the service worker only for listeners that are added synchronously.
const restoration = LinkController.restore();

chrome.runtime.onConnect.addListener((port) => {
  // The script injected into a page can connect too, and must not receive a code.
  if (port.sender?.origin !== location.origin) return port.disconnect();

  port.onMessage.addListener((command: PopupCommand) => {
    void restoration.then((controller) => controller.handleCommand(command));
  });
  port.onDisconnect.addListener(() => {
    void restoration.then((controller) => controller.disconnectPopup(port));
  });
  void restoration.then((controller) => controller.connectPopup(port));
});

import type { LinkState, PopupCommand } from '../linkState';
import { RelayUnreachableError } from './callRelay';
import { runCommand, waitForReply, watchRelay, type Task } from './tasks';

const BADGE_TEXTS: Partial<Record<LinkState['name'], string>> = { waiting: '…', code: '1' };

/** These states poll the relay only for an open popup. */
function isIdle({ name }: LinkState): boolean {
  return name === 'pairing' || name === 'ready';
}

/** Runs one task at a time. A request outlives the popup, which closes when the page is clicked. */
export class LinkController {
  private popupPort: chrome.runtime.Port | null = null;
  private runningTask: AbortController | null = null;

  private constructor(private state: LinkState) {}

  /** Chrome can stop the service worker at any time; `storage.session` keeps the state in memory. */
  static async restore(): Promise<LinkController> {
    const { state } = await chrome.storage.session.get<{ state?: LinkState }>('state');
    const controller = new LinkController(state ?? { name: 'loading' });
    if (state?.name === 'waiting') {
      void controller.runTask((context) => waitForReply(context, state.request));
    }
    return controller;
  }

  connectPopup(port: chrome.runtime.Port): void {
    this.popupPort = port;
    const hasValidCode = this.state.name === 'code' && this.state.expiresAt > Date.now();
    if (this.runningTask !== null || hasValidCode) port.postMessage(this.state);
    else void this.runTask(watchRelay);
  }

  disconnectPopup(port: chrome.runtime.Port): void {
    if (this.popupPort !== port) return;
    this.popupPort = null;
    if (isIdle(this.state)) this.abortTask();
  }

  handleCommand(command: PopupCommand): void {
    void this.runTask((context) => runCommand(context, command));
  }

  private abortTask(): void {
    this.runningTask?.abort();
    this.runningTask = null;
  }

  private async runTask(task: Task): Promise<void> {
    this.abortTask();
    this.runningTask = new AbortController();
    const { signal } = this.runningTask;
    const setState = (state: LinkState): void => {
      if (!signal.aborted) this.publishState(state);
    };

    setState({ name: 'loading' });
    try {
      setState(await task({ signal, setState }));
    } catch (error) {
      if (!signal.aborted) console.warn('The relay task failed', error);
      setState({ name: error instanceof RelayUnreachableError ? 'offline' : 'error' });
    }
    if (!signal.aborted) this.runningTask = null;
  }

  private publishState(state: LinkState): void {
    this.state = state;
    this.popupPort?.postMessage(state);
    if (this.popupPort === null && isIdle(state)) this.abortTask();
    Promise.all([
      chrome.storage.session.set({ state }),
      chrome.action.setBadgeText({ text: BADGE_TEXTS[state.name] ?? '' }),
    ]).catch((error: unknown) => console.warn(`Publishing state ${state.name} failed`, error));
  }
}

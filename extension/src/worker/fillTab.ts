import type { CopyReason, RequestTarget } from '../linkState';

/** Injects the page script, and returns the tab's documents that have the requesting origin. */
async function findDocumentIds({ tabId, origin }: RequestTarget): Promise<string[]> {
  const target = { tabId, allFrames: true };
  await chrome.scripting.executeScript({ target, files: ['page.js'] });
  const frames = await chrome.scripting.executeScript({ target, func: () => window.origin });
  return frames.filter((frame) => frame.result === origin).map((frame) => frame.documentId);
}

async function hasOrigin({ tabId, origin }: RequestTarget): Promise<boolean> {
  // A tab has no `url` once it has left the origin for which `activeTab` was granted.
  const tab = (await chrome.tabs.query({})).find(({ id }) => id === tabId);
  return tab?.url !== undefined && new URL(tab.url).origin === origin;
}

/** Addresses documents by id, so that a navigation in between cannot receive the code. */
export async function fillTab(target: RequestTarget, code: string): Promise<'filled' | CopyReason> {
  if (!(await hasOrigin(target))) return 'originChanged';
  try {
    for (const documentId of await findDocumentIds(target)) {
      const [injection] = await chrome.scripting.executeScript({
        target: { tabId: target.tabId, documentIds: [documentId] },
        func: (value: string) => window.belfryFillCode(value),
        args: [code],
      });
      if (injection?.result === true) return 'filled';
    }
  } catch (error) {
    // Chrome allows no script on some pages, such as its error pages and the Web Store.
    console.warn(`Injecting into tab ${target.tabId} failed`, error);
  }
  return 'noField';
}

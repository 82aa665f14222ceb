import type englishMessages from '../../public/_locales/en/messages.json';

export type MessageName = keyof typeof englishMessages;

export function getMessage(name: MessageName, ...substitutions: string[]): string {
  return chrome.i18n.getMessage(name, substitutions);
}

export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  className: string,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const element = document.createElement(tag);
  element.className = className;
  element.append(...children);
  return element;
}

export function createButton(
  variant: 'primary' | 'secondary' | 'text',
  label: MessageName,
  onClick: () => void,
): HTMLButtonElement {
  const button = createElement('button', variant, getMessage(label));
  button.addEventListener('click', onClick);
  return button;
}

export function createTexts(title: string, message: string): HTMLElement[] {
  return [createElement('h1', 'title', title), createElement('p', 'message', message)];
}

/** A bar that is empty at `expiresAt`. */
export function createCountdownBar(expiresAt: number, lifetimeMs: number): HTMLElement {
  const remainingMs = Math.max(expiresAt - Date.now(), 0);
  const fill = createElement('div', 'countdown-fill');
  fill.animate(
    { transform: [`scaleX(${remainingMs / lifetimeMs})`, 'scaleX(0)'] },
    { duration: remainingMs, fill: 'forwards' },
  );
  return createElement('div', 'countdown', fill);
}

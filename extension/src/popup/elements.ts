import { getMessage, type MessageName } from './messages/getMessage';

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

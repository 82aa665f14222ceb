import { createElement } from './elements';

/** Strokes in a 24 × 24 view box. */
const ICON_PATHS = {
  alert: 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18ZM12 7.5v5.5M12 16.4v.1',
  check: 'm5 12.5 4.5 4.5L19 7.5',
  clock: 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18ZM12 7v5l3.5 2',
  cross: 'm6.5 6.5 11 11M17.5 6.5l-11 11',
  key: 'M10.3 10.3 3 17.6V21h3.5v-2.5H9V16h2.5l2.2-2.3a5.5 5.5 0 1 0-3.4-3.4ZM16.8 7.2h.1',
  offline: 'M9.5 6.5a6 6 0 0 1 8.4 4.5 4 4 0 0 1 3 6M17 19H7a4.5 4.5 0 0 1-.8-8.9M4 4l17 17',
  pause: 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18ZM10 9v6M14 9v6',
  phone:
    'M8.5 2.5h7a2 2 0 0 1 2 2v15a2 2 0 0 1-2 2h-7a2 2 0 0 1-2-2v-15a2 2 0 0 1 2-2ZM10.5 18.5h3',
  unlink: 'M9 7H7a5 5 0 0 0 0 10h2M15 7h2a5 5 0 0 1 0 10h-2M13 4l-2 16',
};

export type IconName = keyof typeof ICON_PATHS;
export type Tone = 'brand' | 'neutral' | 'success' | 'warning' | 'danger';

const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';

export function createIconTile(icon: IconName, tone: Tone): HTMLElement {
  const svg = document.createElementNS(SVG_NAMESPACE, 'svg');
  svg.setAttribute('viewBox', '0 0 24 24');
  svg.ariaHidden = 'true';
  svg
    .appendChild(document.createElementNS(SVG_NAMESPACE, 'path'))
    .setAttribute('d', ICON_PATHS[icon]);
  return createElement('div', `tile ${tone}`, svg);
}

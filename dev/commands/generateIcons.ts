import { readFileSync } from 'node:fs';

import { chromium } from 'playwright-core';

import { LIGHT_COLORS } from '../../src/theme/colors';
import { CHROMIUM_ARGUMENTS, findChromium } from '../backend/chromium';
import { runCommand } from '../backend/runCommand';

interface IconLayout {
  sizePx: number;
  /** The logo's width as a fraction of the image's. */
  logoScale: number;
  hasGradient?: boolean;
  isMonochrome?: boolean;
}

/** Android shows at least a centred circle, 61% as wide as an adaptive icon. */
const ADAPTIVE_LOGO_SCALE = 0.52;

const ICON_LAYOUTS: Record<string, IconLayout> = {
  icon: { sizePx: 1024, logoScale: 0.72, hasGradient: true },
  'adaptive-background': { sizePx: 432, logoScale: 0, hasGradient: true },
  'adaptive-foreground': { sizePx: 1024, logoScale: ADAPTIVE_LOGO_SCALE },
  'adaptive-monochrome': { sizePx: 1024, logoScale: ADAPTIVE_LOGO_SCALE, isMonochrome: true },
  'notification-icon': { sizePx: 96, logoScale: 1, isMonochrome: true },
};

function renderIconHtml({ logoScale, hasGradient, isMonochrome }: IconLayout): string {
  const gradient = `linear-gradient(${LIGHT_COLORS.gradientStart}, ${LIGHT_COLORS.gradientEnd})`;
  return `<style>
    body { margin: 0; height: 100vh; display: grid; place-items: center; }
    body { background: ${hasGradient ? gradient : 'none'}; }
    svg { width: ${logoScale * 100}vw; filter: ${isMonochrome ? 'brightness(0) invert(1)' : 'none'}; }
  </style>${readFileSync('assets/logo.svg', 'utf8')}`;
}

runCommand(async (addCleanup) => {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: CHROMIUM_ARGUMENTS,
  });
  addCleanup(() => browser.close());
  const page = await browser.newPage();
  for (const [name, layout] of Object.entries(ICON_LAYOUTS)) {
    await page.setViewportSize({ width: layout.sizePx, height: layout.sizePx });
    await page.setContent(renderIconHtml(layout));
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: !layout.hasGradient });
  }
  return 0;
});

// Writes the app, adaptive, splash and web icons in frontend/assets from the logo's geometry.
import path from 'node:path';
import { chromium } from '@playwright/test';
import {
  BRAND_CORNER_RADIUS,
  BRAND_DROP_PATH,
} from '../frontend/src/components/chart/artwork/brandGeometry';
import { brandColors } from '../frontend/src/theme/artworkTokens';
import { getChromiumPath } from './chromium';

const OUTPUT_DIRECTORY = path.join(__dirname, '../frontend/assets');
const GRADIENT_BAND_COUNT = 100;

interface Icon {
  fileName: string;
  sizePx: number;
  /** On the logo's 100-unit grid. Zero gives an opaque square, which the platform masks itself. */
  cornerRadius: number;
  dropScale: number;
}

const ICONS: Icon[] = [
  { fileName: 'icon.png', sizePx: 1024, cornerRadius: 0, dropScale: 1 },
  // Android shows only the central two thirds of an adaptive icon.
  { fileName: 'adaptive-icon.png', sizePx: 1024, cornerRadius: 0, dropScale: 0.66 },
  { fileName: 'splash-icon.png', sizePx: 1024, cornerRadius: BRAND_CORNER_RADIUS, dropScale: 1 },
  { fileName: 'favicon.png', sizePx: 48, cornerRadius: BRAND_CORNER_RADIUS, dropScale: 1.15 },
];

/** Draws the gradient as solid bands, because Chromium dithers real ones and that compresses badly. */
function renderGradient(): string {
  const bands = Array.from({ length: GRADIENT_BAND_COUNT }, (_, index) => {
    const endColorPct = 100 - (100 * index) / GRADIENT_BAND_COUNT;
    const color = `color-mix(in srgb, ${brandColors.gradientEnd} ${endColorPct}%, ${brandColors.gradientStart})`;
    const triangle = `M0 0H${2 * endColorPct}L0 ${2 * endColorPct}Z`;
    return `<path d="${triangle}" fill="${color}" shape-rendering="crispEdges" />`;
  });
  return bands.join('');
}

function renderIcon({ cornerRadius, dropScale }: Icon): string {
  return `<svg viewBox="0 0 100 100" style="position: fixed; inset: 0; border-radius: ${cornerRadius}%">
    ${renderGradient()}
    <path d="${BRAND_DROP_PATH}" fill="${brandColors.drop}" transform="scale(${dropScale})" transform-origin="50 50" />
  </svg>`;
}

async function writeIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: getChromiumPath() });
  for (const icon of ICONS) {
    const page = await browser.newPage({ viewport: { width: icon.sizePx, height: icon.sizePx } });
    await page.setContent(renderIcon(icon));
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, icon.fileName),
      omitBackground: icon.cornerRadius > 0,
    });
  }
  await browser.close();
}

void writeIcons();

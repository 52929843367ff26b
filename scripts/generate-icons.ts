// Renders the app's icons, splash images and glyphs into apps/mobile/assets.

import path from 'node:path';
import { launchChromium } from './chromium';
import { GLYPH_GRID_SIZE, GLYPHS } from './icons/glyphs';
import { CANVAS_SIZE, drawPylon, drawPylonSilhouette } from './icons/pylon';

const ASSETS_DIRECTORY = path.join(import.meta.dirname, '../apps/mobile/assets');

const LINE_COLORS = ['#E51937', '#F7941D', '#FFD100', '#00B140', '#009CDE', '#919D9D'];
const LIGHT_COLUMN = { columnColor: '#FAFAFA', stripeColors: LINE_COLORS };
const DARK_COLUMN = { columnColor: '#2E2E33', stripeColors: LINE_COLORS };
const ICON_BACKGROUND = '<rect width="100%" height="100%" fill="#18181B"/>';

// Android crops adaptive icons and splash images to a circle of two thirds of the canvas.
const ADAPTIVE_LAYOUT = { topY: 270, bottomY: CANVAS_SIZE, faceWidth: 140 };
const SPLASH_LAYOUT = { topY: 195, bottomY: 825, faceWidth: 105 };

/** Three pixels per point for the largest icon that the app displays. */
const GLYPH_PIXEL_SIZE = 108;

interface Asset {
  file: string;
  content: string;
  viewBoxSize?: number;
  pixelSize?: number;
}

const ASSETS: Asset[] = [
  {
    file: 'images/app-icon.png',
    content: ICON_BACKGROUND + drawPylon({ topY: 150, bottomY: CANVAS_SIZE, faceWidth: 210, ...LIGHT_COLUMN }),
  },
  { file: 'images/adaptive-icon.png', content: drawPylon({ ...ADAPTIVE_LAYOUT, ...LIGHT_COLUMN }) },
  { file: 'images/monochrome-icon.png', content: drawPylonSilhouette(ADAPTIVE_LAYOUT) },
  {
    file: 'images/notification-icon.png',
    content: drawPylonSilhouette({ topY: 43, bottomY: 981, faceWidth: 224 }),
    pixelSize: 96,
  },
  { file: 'images/splash-light.png', content: drawPylon({ ...SPLASH_LAYOUT, ...DARK_COLUMN }) },
  { file: 'images/splash-dark.png', content: drawPylon({ ...SPLASH_LAYOUT, ...LIGHT_COLUMN }) },
  ...Object.entries(GLYPHS).map(([name, content]) => ({
    file: `glyphs/${name}.png`,
    content,
    viewBoxSize: GLYPH_GRID_SIZE,
    pixelSize: GLYPH_PIXEL_SIZE,
  })),
];

const browser = await launchChromium();
try {
  const page = await browser.newPage();
  for (const { file, content, viewBoxSize = CANVAS_SIZE, pixelSize = CANVAS_SIZE } of ASSETS) {
    await page.setViewportSize({ width: pixelSize, height: pixelSize });
    await page.setContent(
      `<svg viewBox="0 0 ${viewBoxSize} ${viewBoxSize}" style="position: fixed; inset: 0">${content}</svg>`
    );
    await page.screenshot({ path: path.join(ASSETS_DIRECTORY, file), omitBackground: true });
  }
} finally {
  await browser.close();
}

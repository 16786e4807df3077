// Renders the PNG files in assets/. Run: npm run icons
import { chromium } from '@playwright/test';

import { findChromium } from '../e2e/support/chromium';
import { artworkPalettes } from '../src/theme/artworkPalettes';

const { skyTop, skyBottom, litFace, shadedFace, ridges } = artworkPalettes.dawn;

// The artwork's peak with fewer vertices, so that it reads at 24 pixels. The grid is 100 × 100.
const LEFT_FLANK = 'M-8 82 10 61 19 56 26 45 34 42 43 29 53 19';
const PEAK = `${LEFT_FLANK} 62 31 69 43 77 46 86 58 108 80V101H-8Z`;
const LIT_FACE = `${LEFT_FLANK} 50 32 55 42 49 53 54 63 48 76V101H-8Z`;
const RIDGES = [
  'M-30 76 -1 70 11 66 23 71 35 68 50 74 64 69 76 71 89 64 101 67 130 71V130H-30Z',
  'M-30 84 -1 81 14 77 29 82 42 79 58 84 73 78 86 80 101 76 130 78V130H-30Z',
  'M-30 93 -1 90 17 92 33 87 49 91 66 93 83 88 101 90 130 92V130H-30Z',
];

const SCENE = `
  <linearGradient id="sky" gradientUnits="userSpaceOnUse" x1="0" y1="0" x2="0" y2="68">
    <stop stop-color="${skyTop}"/><stop offset="1" stop-color="${skyBottom}"/>
  </linearGradient>
  <rect x="-30" y="-30" width="160" height="160" fill="url(#sky)"/>
  <path d="${PEAK}" fill="${shadedFace}"/>
  <path d="${LIT_FACE}" fill="${litFace}"/>
  ${ridges.map((color, index) => `<path d="${RIDGES[index] ?? ''}" fill="${color}"/>`).join('')}`;

const ROUND_SCENE = `
  <clipPath id="circle"><circle cx="50" cy="50" r="50"/></clipPath>
  <g clip-path="url(#circle)">${SCENE}</g>`;

// Android uses only the alpha channel of the monochrome and notification icons.
const SILHOUETTE = `
  <path d="M2 78 26 45 34 42 43 29 53 19 50 32 55 42 49 53 54 63 48 78Z" fill="white"/>
  <path d="M53 19 62 31 69 43 77 46 98 78H48L54 63 49 53 55 42 50 32Z" fill="white" opacity="0.55"/>`;

const ICONS = [
  { name: 'icon', sizePx: 1024, viewBox: '0 0 100 100', content: SCENE },
  // Android shows the central two thirds of an adaptive icon.
  { name: 'adaptive-icon', sizePx: 1024, viewBox: '-25 -25 150 150', content: SCENE },
  {
    name: 'adaptive-icon-monochrome',
    sizePx: 1024,
    viewBox: '-50 -46 200 200',
    content: SILHOUETTE,
  },
  { name: 'splash-icon', sizePx: 1024, viewBox: '0 0 100 100', content: ROUND_SCENE },
  { name: 'notification-icon', sizePx: 96, viewBox: '0 0 100 100', content: SILHOUETTE },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({
    executablePath: findChromium(),
  });
  const page = await browser.newPage();
  for (const { name, sizePx, viewBox, content } of ICONS) {
    await page.setViewportSize({ width: sizePx, height: sizePx });
    await page.setContent(
      `<body style="margin:0"><svg style="display:block" viewBox="${viewBox}">${content}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();

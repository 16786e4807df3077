// Renders the PNG files in assets/map/. Run: npm run icons
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { findChromium } from '../e2e/support/chromium';
import { lightPalette } from '../src/theme/palettes';

const PIXELS_PER_POINT = 3;
const { accent, onImage, surface } = lightPalette;
const FIGURE_FONT = readFileSync(
  require.resolve('@expo-google-fonts/dm-mono/500Medium/DMMono_500Medium.ttf'),
  'base64',
);

interface MapIcon {
  name: string;
  size: number;
  content: string;
}

function createCountIcon(name: string, text: string): MapIcon {
  return {
    name,
    size: 22,
    content: `
      <style>@font-face { font-family: Figure; src: url(data:font/ttf;base64,${FIGURE_FONT}) }</style>
      <circle cx="11" cy="11" r="10" fill="${accent}" stroke="${onImage}" stroke-width="2"/>
      <text x="11" y="14.9" text-anchor="middle" font-family="Figure" font-size="11" fill="${onImage}">${text}</text>`,
  };
}

const ICONS: MapIcon[] = [
  {
    name: 'summit',
    size: 26,
    content: `<path d="M5 17.4 9.6 11.2 11.6 13.9 15 7.8 21 17.4Z" fill="${surface}" stroke="${surface}" stroke-width="0.6" stroke-linejoin="round"/>`,
  },
  {
    name: 'guide',
    size: 30,
    content: `
      <rect x="1" y="1" width="28" height="28" rx="8.5" fill="${surface}" stroke="${accent}" stroke-width="2"/>
      <circle cx="15.6" cy="7.7" r="1.9" fill="${accent}"/>
      <g fill="none" stroke="${accent}" stroke-linecap="round" stroke-linejoin="round">
        <path d="M14.7 11.8 13.9 16.2M10.9 11.9 10.4 14.6" stroke-width="3"/>
        <path d="M13.4 16.6 11.3 23.2M14.3 16.6 16.6 19.3V23.2M15.2 11.8 17.4 14.1 20 14.6" stroke-width="1.9"/>
        <path d="M20.6 12V23.4" stroke-width="1.1"/>
      </g>`,
  },
  ...['2', '3', '4', '5', '6', '7', '8', '9'].map((digit) =>
    createCountIcon(`count-${digit}`, digit),
  ),
  createCountIcon('count-many', '9+'),
];

async function generateMapIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ deviceScaleFactor: PIXELS_PER_POINT });
  for (const { name, size, content } of ICONS) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<body style="margin:0"><svg style="display:block" viewBox="0 0 ${size} ${size}">${content}</svg>`,
    );
    await page.evaluate('document.fonts.ready');
    await page.screenshot({ path: `assets/map/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void generateMapIcons();

import { chromium, test } from '@playwright/test';
import { obtainBrowser } from '../../scripts/setup/browser.ts';

const SIZE = { width: 1280, height: 720 };
const FIGURES = [
  { wall: '#DCE7F5', shirt: '#2B4F8E', skin: '#F1C9A5', hair: '#2B2321', hairLength: 470 },
  { wall: '#F3E8D8', shirt: '#4D7C5A', skin: '#B9825A', hair: '#1F1A17', hairLength: 330 },
];

/** A camera that shows a drawing of a person, in place of Chromium's test card. */
export async function drawnCamera(figure: number) {
  const { wall, shirt, skin, hair, hairLength } = FIGURES[figure];
  const browser = await chromium.launch({ executablePath: await obtainBrowser() });
  const page = await browser.newPage({ viewport: SIZE });
  await page.setContent(`<body style="margin:0"><svg viewBox="0 0 1280 720" style="display:block;background:${wall}">
    <path d="M505 ${hairLength}V290a135 140 0 0 1 270 0V${hairLength}z" fill="${hair}"/>
    <path d="M390 720q0-205 250-205t250 205z" fill="${shirt}"/>
    <rect x="595" y="420" width="90" height="135" rx="45" fill="${skin}"/>
    <ellipse cx="640" cy="320" rx="112" ry="135" fill="${skin}"/>
    <path d="M522 305q-8-140 118-140t118 140q-50-25-75-85q-55 65-161 85z" fill="${hair}"/>
    <g fill="${hair}"><circle cx="598" cy="330" r="9"/><circle cx="682" cy="330" r="9"/></g>
    <path d="M608 388q32 26 64 0" fill="none" stroke="${hair}" stroke-width="7" stroke-linecap="round"/>
  </svg>`);
  const picture = test.info().outputPath(`camera-${figure}.mjpeg`);
  await page.screenshot({ path: picture, type: 'jpeg', quality: 90 });
  await browser.close();
  return { picture };
}

import { Resvg } from '@resvg/resvg-js';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = join(__dirname, '../assets/images');

interface DoorStyle {
  ring: string;
  track: string;
  glass: string;
  water: string;
  /** Below the radius of the glass, it leaves a rim that parts the water from a blue background. */
  waterRadius?: number;
}

const ICON_STYLE = {
  ring: '#FFFFFF',
  track: '#FFFFFF4D',
  glass: '#FFFFFF',
  water: '#2F7DF6',
  waterRadius: 30,
};
const LIGHT_STYLE = { ring: '#2F7DF6', track: '#D5DFF0', glass: '#DCE8FD', water: '#2F7DF6' };
const DARK_STYLE = { ring: '#2F7DF6', track: '#2A3242', glass: '#1D2C47', water: '#2F7DF6' };
/** Android draws these icons from their alpha channel alone. */
const ALPHA_STYLE = { ring: '#FFFFFF', track: '#FFFFFF66', glass: 'none', water: '#FFFFFF' };

/** Draws the door inside a three-quarter progress ring. `scale` is its share of the image width. */
function drawDoor(
  { ring, track, glass, water, waterRadius = 34 }: DoorStyle,
  scale: number,
): string {
  return `
    <mask id="water">
      <circle r="${waterRadius}" fill="white" />
      <circle cx="-12" cy="14" r="4.2" />
      <circle cx="3" cy="22" r="2.4" />
      <circle cx="14" cy="13" r="3.1" />
    </mask>
    <g transform="scale(${scale})">
      <g fill="none" stroke-width="9" stroke-linecap="round">
        <circle r="45.5" stroke="${track}" />
        <path d="M0 -45.5A45.5 45.5 0 1 1 -45.5 0" stroke="${ring}" />
      </g>
      <circle r="34" fill="${glass}" />
      <path d="M-36 0Q-19 -13 -1 -3T36 -5V36H-36Z" fill="${water}" mask="url(#water)" />
    </g>`;
}

function drawBackground(cornerRadius: number): string {
  return `
    <linearGradient id="background" x2="0" y2="1">
      <stop stop-color="#3A88FA" />
      <stop offset="1" stop-color="#1850BE" />
    </linearGradient>
    <rect x="-50" y="-50" width="100" height="100" rx="${cornerRadius}" fill="url(#background)" />`;
}

function writeImage(fileName: string, widthPx: number, content: string): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100">${content}</svg>`;
  const image = new Resvg(svg, { fitTo: { mode: 'width', value: widthPx } }).render();
  writeFileSync(join(OUTPUT_DIRECTORY, fileName), image.asPng());
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeImage('icon.png', 1024, drawBackground(0) + drawDoor(ICON_STYLE, 0.74));
writeImage('favicon.png', 64, drawBackground(22) + drawDoor(ICON_STYLE, 0.82));
// A launcher shows the middle two thirds of an adaptive icon.
writeImage('adaptive-icon-foreground.png', 1024, drawDoor(ICON_STYLE, 0.5));
writeImage('adaptive-icon-monochrome.png', 1024, drawDoor(ALPHA_STYLE, 0.48));
writeImage('notification-icon.png', 96, drawDoor(ALPHA_STYLE, 0.92));
writeImage('splash-light.png', 1024, drawDoor(LIGHT_STYLE, 0.96));
writeImage('splash-dark.png', 1024, drawDoor(DARK_STYLE, 0.96));

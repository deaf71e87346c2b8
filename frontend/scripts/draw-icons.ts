import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';

const ASSETS = join(__dirname, '..', 'assets');

// Every drawing here, like the duck's own, is on a canvas of 100 by 100.
const DUCK = readFileSync(join(ASSETS, 'duck.svg'), 'utf8').replace(/<\/?svg[^>]*>/g, '');

// An Android launcher shows only the middle two thirds of an adaptive icon.
const ADAPTIVE_SCALE = 2 / 3;

function scaled(scale: number, drawing: string): string {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${drawing}</g>`;
}

/** Reaches past the canvas, so that it still fills it when scaled down. */
function water(top: number, start: number, color: string): string {
  return `<path d="M${start} ${top} q12.5 -6 25 0 ${'t25 0 '.repeat(8)} V150 H${start}Z" fill="${color}"/>`;
}

/** White wherever the drawing is light, which leaves the duck's eye as a hole. */
function silhouette(drawing: string): string {
  return `
    <filter id="light" color-interpolation-filters="sRGB">
      <feColorMatrix values="0 0 0 0 1  0 0 0 0 1  0 0 0 0 1  4 0 0 0 -1.6"/>
      <feComposite in2="SourceAlpha" operator="in"/>
    </filter>
    <g filter="url(#light)">${drawing}</g>`;
}

const sky = '<rect x="-50" y="-50" width="200" height="200" fill="#DCECFA"/>';
const pond = sky + water(61, -60, '#9CCAF0') + water(72, -37.5, '#2F6BA8');

const IMAGES = [
  { name: 'icon', side: 1024, drawing: pond + scaled(0.76, DUCK), isOpaque: true },
  { name: 'adaptive-background', side: 1024, drawing: scaled(ADAPTIVE_SCALE, pond), isOpaque: true },
  { name: 'adaptive-foreground', side: 1024, drawing: scaled(0.5, DUCK) },
  { name: 'adaptive-monochrome', side: 1024, drawing: silhouette(scaled(0.46, DUCK)) },
  { name: 'notification-icon', side: 96, drawing: silhouette(scaled(0.92, DUCK)) },
  // Android crops the splash image to a circle.
  { name: 'splash', side: 1024, drawing: scaled(0.8, DUCK) },
];

for (const { name, side, drawing, isOpaque } of IMAGES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${side}" height="${side}">${drawing}</svg>`;
  void sharp(Buffer.from(svg))
    .flatten(isOpaque ?? false)
    .png({ compressionLevel: 9 })
    .toFile(join(ASSETS, `${name}.png`));
}

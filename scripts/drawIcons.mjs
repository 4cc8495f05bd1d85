// Renders every PNG in assets/ from mark.svg. Run `npm run icons` after changing the drawing.
import path from 'node:path';

import sharp from 'sharp';

const ASSETS = path.join(import.meta.dirname, '../assets');

// Android's launchers may crop an adaptive icon to a circle of 61% of its width.
const ADAPTIVE_MARGIN = 176;

function drawMark(size, stylesheet) {
  return sharp(path.join(ASSETS, 'mark.svg'), { svg: { stylesheet } }).resize(size);
}

function drawLamp(size) {
  return drawMark(size, '#ground { display: none }');
}

function drawRoundedMark(size) {
  return drawMark(size, '#square { display: none }');
}

function drawAdaptiveLayer() {
  const margin = ADAPTIVE_MARGIN;
  return drawLamp(1024 - 2 * margin).extend({
    top: margin,
    right: margin,
    bottom: margin,
    left: margin,
    background: 'transparent',
  });
}

const icons = {
  // The App Store refuses an icon with an alpha channel.
  'icon.png': drawMark(1024).removeAlpha(),
  'icon-foreground.png': drawAdaptiveLayer(),
  // All white: Android keeps the shape and tints it.
  'icon-monochrome.png': drawAdaptiveLayer().linear(0, 255),
  'splash.png': drawLamp(800),
  'mark.png': drawRoundedMark(288),
  'favicon.png': drawRoundedMark(48),
};

for (const [name, image] of Object.entries(icons)) {
  await image.png({ compressionLevel: 9 }).toFile(path.join(ASSETS, name));
  console.log(`assets/${name}`);
}

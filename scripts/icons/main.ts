import { Resvg } from '@resvg/resvg-js';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { PNG } from 'pngjs';
import { iconArt } from './iconArt';

const ANDROID_RES = 'android/app/src/main/res';
const PIXELS_PER_DP = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const RGB = 2;

function render(svg: string, widthPx: number): Buffer {
  return new Resvg(svg, { fitTo: { mode: 'width', value: widthPx }, font: { loadSystemFonts: false } })
    .render()
    .asPng();
}

function write(path: string, png: Buffer): void {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, png);
  console.log(path);
}

const { square, rounded, foreground } = iconArt();

// The App Store refuses an icon that has an alpha channel, even an opaque one.
const storeIcon = PNG.sync.write(PNG.sync.read(render(square, 1024)), { colorType: RGB });
write('ios/Stormwake/Images.xcassets/AppIcon.appiconset/icon.png', storeIcon);
write('ios/StormwakeWatch/Assets.xcassets/AppIcon.appiconset/icon.png', storeIcon);

const launchIcon = render(rounded, 360);
write('ios/Stormwake/Images.xcassets/LaunchIcon.imageset/icon.png', launchIcon);
write(`${ANDROID_RES}/drawable-xxhdpi/launch_icon.png`, launchIcon);

for (const [density, scale] of Object.entries(PIXELS_PER_DP)) {
  write(`${ANDROID_RES}/mipmap-${density}/ic_launcher.png`, render(rounded, 48 * scale));
  write(`${ANDROID_RES}/mipmap-${density}/ic_launcher_foreground.png`, render(foreground, 108 * scale));
}

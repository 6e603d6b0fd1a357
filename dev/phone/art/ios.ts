import { upperFirst } from 'es-toolkit';
import { BACKDROP, drawMark, SPLASH_MARK_DP, widgetColors, type Art } from './mark';

const APP = 'ios/Rafta/Images.xcassets';
const WIDGETS = 'ios/RaftaWidgets/Images.xcassets';
const WHEN_DARK = { appearances: [{ appearance: 'luminosity', value: 'dark' }] };

function contents(folder: string, entries: object = {}): Art {
  const json = JSON.stringify({ ...entries, info: { author: 'xcode', version: 1 } }, null, 2);
  return { [`${folder}/Contents.json`]: `${json}\n` };
}

function color(hex: string): object {
  const [red, green, blue] = [1, 3, 5].map((at) => `0x${hex.slice(at, at + 2).toUpperCase()}`);
  const components = { alpha: '1.000', red, green, blue };
  return { idiom: 'universal', color: { 'color-space': 'srgb', components } };
}

async function markImage(catalogue: string, points: number): Promise<Art> {
  const folder = `${catalogue}/Mark.imageset`;
  const art: Art = {};
  const images = [];
  for (const scale of [2, 3]) {
    const filename = `mark@${scale}x.png`;
    images.push({ filename, idiom: 'universal', scale: `${scale}x` });
    art[`${folder}/${filename}`] = await drawMark({ pixels: points * scale });
  }
  return { ...art, ...contents(folder, { images }) };
}

async function appIcon(): Promise<Art> {
  const folder = `${APP}/AppIcon.appiconset`;
  const images = [{ filename: 'icon.png', idiom: 'universal', platform: 'ios', size: '1024x1024' }];
  return {
    ...contents(folder, { images }),
    [`${folder}/icon.png`]: await drawMark({ pixels: 1024, share: 0.7, backdrop: 'square' }),
  };
}

export async function iosArt(): Promise<Art> {
  const [light, dark] = [widgetColors('light'), widgetColors('dark')];
  const colorSets = (['surface', 'ink', 'mutedInk', 'highlight'] as const).map((name) =>
    contents(`${WIDGETS}/${upperFirst(name)}.colorset`, {
      colors: [color(light[name]), { ...WHEN_DARK, ...color(dark[name]) }],
    }),
  );
  return Object.assign(
    contents(APP),
    await appIcon(),
    await markImage(APP, SPLASH_MARK_DP),
    contents(`${APP}/Splash.colorset`, { colors: [color(BACKDROP)] }),
    contents(WIDGETS),
    await markImage(WIDGETS, 48),
    ...colorSets,
  );
}

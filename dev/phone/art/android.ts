import { readFileSync } from 'node:fs';
import { fonts, schemes } from '@rafta/tokens';
import { snakeCase } from 'es-toolkit';
import { ANDROID_MAIN, fromApp } from '../paths';
import {
  BACKDROP,
  drawMark,
  marginFor,
  MARK_SIDE,
  markPaths,
  SPLASH_MARK_DP,
  widgetColors,
  type Art,
} from './mark';

const RES = `${ANDROID_MAIN}/res`;
const HEADER = '<!-- Written by dev/phone/art/draw.ts. -->';
const SPLASH_CANVAS_DP = 288;
/** For Android 7, which has no adaptive icons. */
const ICON_PIXELS = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };

function vector(dp: number, share: number, color?: string): string {
  const margin = marginFor(share);
  const side = (MARK_SIDE + 2 * margin).toFixed(2);
  const groups = markPaths.map(({ d, fill, transform }) => {
    const [angle = 0, x = 0, y = 0] = transform?.match(/-?[\d.]+/g) ?? [];
    return `
        <group android:rotation="${angle}" android:pivotX="${x}" android:pivotY="${y}">
            <path android:fillColor="${color ?? fill}" android:fillType="evenOdd" android:pathData="${d}" />
        </group>`;
  });
  return `${HEADER}
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp" android:height="${dp}dp"
    android:viewportWidth="${side}" android:viewportHeight="${side}">
    <group android:translateX="${margin}" android:translateY="${margin}">${groups.join('')}
    </group>
</vector>
`;
}

function colorResources(colors: Record<string, string>): string {
  const lines = Object.entries(colors).map(
    ([name, color]) => `    <color name="${snakeCase(name)}">${color}</color>`,
  );
  return [HEADER, '<resources>', ...lines, '</resources>', ''].join('\n');
}

export async function androidArt(): Promise<Art> {
  const art: Art = {
    [`${RES}/values/colors.xml`]: colorResources({ splash: BACKDROP, ...widgetColors('light') }),
    [`${RES}/values-night/colors.xml`]: colorResources(widgetColors('dark')),
    // A launcher may mask all but the middle 66 of these 108.
    [`${RES}/drawable/launcher_mark.xml`]: vector(108, 0.46),
    [`${RES}/drawable/splash_mark.xml`]: vector(
      SPLASH_CANVAS_DP,
      SPLASH_MARK_DP / SPLASH_CANVAS_DP,
    ),
    [`${RES}/drawable/ic_notification.xml`]: vector(24, 1, schemes.dark.onScrim),
  };
  for (const [density, pixels] of Object.entries(ICON_PIXELS)) {
    const icon = await drawMark({ pixels, share: 0.66, backdrop: 'round' });
    art[`${RES}/mipmap-${density}/ic_launcher.png`] = icon;
  }
  for (const font of Object.values(fonts)) {
    const path = `assets/fonts/${font}.ttf`;
    art[`${ANDROID_MAIN}/${path}`] = readFileSync(fromApp(path));
  }
  return art;
}

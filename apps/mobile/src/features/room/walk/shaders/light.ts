import { LAMP, LANTERN, WINDOW } from '@rafta/logic/room';
import { roomColors } from '@rafta/tokens';
import { Color } from 'three';

export const MAX_SHADOWS = 6;
/** In metres. Beyond it the fog is opaque, and nothing is built. */
export const DRAW_DISTANCE = 15;

export const float = (value: number): string => value.toFixed(4);
export const colorVector = (color: string): string =>
  `vec3(${new Color(color).toArray().map(float).join(', ')})`;

/**
 * The room's one light model. Lamps, the sun's patch and soft shadows are all worked out from
 * positions, so it needs no shadow maps or render targets, which a phone's GL handles badly.
 */
export const LIGHT = /* glsl */ `
uniform vec3 ambient, beam, room;
uniform float brightness, rugSpacing;
uniform vec4 windows, fire, footprints[${MAX_SHADOWS}];

float nearer(float a, float b, float x) { return abs(a - x) < abs(b - x) ? a : b; }

float shine(vec3 p, vec3 n, vec3 source, float reach, float softness) {
  vec3 d = source - p;
  float r2 = dot(d, d);
  float fade = max(1.0 - r2 / (reach * reach), 0.0);
  return max(0.25 + 0.75 * dot(n, d) * inversesqrt(r2), 0.06) * fade * fade / (softness + r2);
}

float sunPatch(vec3 p, vec3 n, float window) {
  const vec3 toSun = vec3(-0.25, 0.9, -1.0);
  vec2 pane = p.xy + toSun.xy * p.z - vec2(window, ${float(WINDOW.spring)});
  float blur = 0.012 + 0.012 * p.z;
  float inside = min(${float(WINDOW.width / 2 - 0.06)} - length(vec2(pane.x, max(pane.y, 0.0))), pane.y + ${float(WINDOW.spring - WINDOW.sill)});
  float bars = min(abs(pane.x), min(abs(pane.y), abs(pane.y + 0.47))) - 0.02;
  return smoothstep(-blur, blur, min(inside, bars)) * max(dot(n, toSun), 0.0) * step(0.3, p.z);
}

float floorShadow(vec3 p) {
  float lit = 1.0;
  for (int i = 0; i < ${MAX_SHADOWS}; i++) {
    vec2 outside = abs(p.xz - footprints[i].xy) - footprints[i].zw + 0.24;
    lit *= mix(0.16, 1.0, smoothstep(0.08, 0.56, length(max(outside, 0.0))));
  }
  return lit;
}

vec3 lightAt(vec3 p, vec3 n) {
  float window = nearer(nearer(windows.x, windows.y, p.x), nearer(windows.z, windows.w, p.x), p.x);
  vec3 lamp = vec3(window + ${float(LAMP.offset)}, ${float(LAMP.y)}, ${float(LAMP.z + 0.08)});
  float rug = floor(clamp(p.x, 0.1, room.x - 0.1) / rugSpacing) + 0.5;
  vec3 lantern = vec3(rug * rugSpacing, room.y - ${float(LANTERN.drop)}, ${float(LANTERN.z)});
  float lamps = 0.9 * shine(p, n, lamp, 2.8, 0.25) + (2.7 + 1.5 * min(n.y, 0.0)) * shine(p, n, lantern, 8.0, 1.9);

  vec3 light = ambient * (0.6 + 0.3 * brightness + 0.22 * n.y + 0.1 * n.z + 0.05 * n.x);
  light += ${colorVector(roomColors.lamp.base)} * lamps * (1.15 - 0.75 * brightness);
  light += beam * (0.1 + brightness) * (1.2 * shine(p, n, vec3(window, 1.8, 0.2), 3.2, 1.0) + 1.5 * sunPatch(p, n, window));
  light += ${colorVector(roomColors.lamp.dark)} * fire.w * shine(p, n, fire.xyz, 3.2, 0.3) * smoothstep(-0.6, -0.2, p.z - fire.z);
  return p.y < 0.02 ? light * floorShadow(p) : light;
}

vec4 seen(vec3 color, vec3 p) {
  float haze = smoothstep(7.0, ${float(DRAW_DISTANCE)}, distance(p, cameraPosition));
  return linearToOutputTexel(vec4(mix(color, ${colorVector(roomColors.walnut.dark)}, haze), 1.0));
}

vec3 lit(vec3 color, vec3 light) { return 1.0 - exp(-1.25 * color * light); }
`;

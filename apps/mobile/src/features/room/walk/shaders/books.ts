import { BOOKCASE, SPINE_SCALE } from '@rafta/logic/room';
import { roomColors } from '@rafta/tokens';
import { colorVector, float, LIGHT } from './light';
import { PROJECT, WASH } from './surfaces';

/** Within this many metres a title is letters, and beyond it a stroke. */
export const MAX_LEGIBLE_DISTANCE = 3;

/**
 * Places a book by its `pose`: whether it lies flat, and how far back it stands. Tips and draws out
 * the one whose lower left corner `pulled` names.
 */
const PULL = /* glsl */ `
attribute vec2 pose;
uniform vec3 pulled;
varying vec3 p;
varying float focus, above, recess;
void stand(vec4 placed, vec3 upright) {
  vec2 corner = placed.xy;
  vec3 local = mix(upright, vec3(placed.w - upright.y, upright.xz), pose.x);
  float chosen = step(distance(corner, pulled.xy), 0.01);
  float pull = chosen * pulled.z;
  float lifted = min(pull, 1.0);
  p = vec3(corner, ${float(BOOKCASE.front)}) + local;
  p.yz += vec2(0.006 - 0.12 * local.z, 0.12 * local.y) * lifted + vec2(0.0, 0.08 * pull);
  recess = pose.y * (1.0 - lifted);
  p.z -= recess;
  focus = lifted - 0.6 * (1.0 - chosen) * min(pulled.z, 1.0);
  above = local.y;
  ${PROJECT}
}`;

const ON_SHELF = /* glsl */ `
varying vec3 p;
varying float focus, above, recess;
${LIGHT}
vec4 shelved(vec3 color, vec3 n) {
  float underBoard = 0.45 * smoothstep(0.15, 0.3, above) * (1.0 - max(focus, 0.0));
  return seen(lit(color, (lightAt(p, n) + ${WASH} * 1.3) * (1.0 - underBoard) * (1.0 - 1.6 * recess) * (1.1 + 0.45 * focus)), p);
}
vec3 rim(vec2 inset) { return ${colorVector(roomColors.lamp.base)} * 1.6 * max(focus, 0.0) * (1.0 - smoothstep(0.4, 1.8, min(inset.x, inset.y))); }
float legibility() { return 1.0 - smoothstep(${float(MAX_LEGIBLE_DISTANCE - 0.6)}, ${float(MAX_LEGIBLE_DISTANCE)}, distance(p, cameraPosition)); }`;

export const BOOKS = {
  vertexShader: /* glsl */ `
attribute vec4 spine, trim, ink;
attribute vec3 binding;
varying vec3 n, cloth, local;
varying vec4 lines, stamp;
varying vec2 size;
varying float lying;
${PULL}
void main() {
  n = normal; cloth = binding; lines = trim; stamp = ink; lying = pose.x;
  size = spine.zw / ${float(SPINE_SCALE)};
  local = vec3(position.xy * size, position.z);
  stand(spine, vec3(position.xy * spine.zw, (position.z - 1.0) * ${float(BOOKCASE.bookDepth)}));
}`,
  fragmentShader: /* glsl */ `
varying vec3 n, cloth, local;
varying vec4 lines, stamp;
varying vec2 size;
varying float lying;
${ON_SHELF}
float between(float value, vec2 span) {
  float blur = max(fwidth(value), 0.001);
  return clamp((min(value + 0.5 * blur, span.y) - max(value - 0.5 * blur, span.x)) / blur, 0.0, 1.0);
}
void main() {
  vec2 middle = local.xy - 0.5 * size;
  float across = clamp(2.0 * middle.x / size.x, -1.0, 1.0);
  float rules = between(size.y - local.y, lines.xy) + between(local.y, lines.zw);
  float stroke = between(middle.x, vec2(-2.5, 2.5)) * between(middle.y, vec2(-0.5, 0.5) * stamp.a);
  vec3 color = cloth * mix(0.15, 0.7, local.z * local.z);
  vec3 facing = n;
  if (n.z > 0.5) {
    color = mix(cloth, stamp.rgb, 0.42 * rules + 0.5 * stroke * (1.0 - legibility()));
    color *= 1.0 - 0.62 * pow(abs(across) + 0.001, 5.0) + 0.25 * (1.0 - smoothstep(0.0, 0.4, abs(across + 0.55)));
    color += rim(0.5 * size - abs(middle));
    facing = normalize(vec3(0.5 * across, 0.0, 1.0));
  } else if (n.y > 0.5 && abs(across) < 0.84 && local.z < 0.97) {
    color = ${colorVector(roomColors.linen.base)} * mix(0.08, 0.75, local.z * local.z);
  }
  gl_FragColor = shelved(color, mix(facing, vec3(-facing.y, facing.xz), lying));
}`,
};

/** One quad a letter. A title runs down its spine, as on the bookcase screen. */
export const LETTERS = {
  vertexShader: /* glsl */ `
attribute vec4 spine, box, cell;
attribute vec3 ink;
varying vec2 onSheet;
varying vec3 stamp;
${PULL}
void main() {
  vec2 part = vec2(1.0 - uv.y, 1.0 - uv.x);
  onSheet = cell.xy + part * cell.zw;
  stamp = ink;
  stand(spine, vec3(0.5 * spine.zw - (box.xy + part * box.zw).yx * ${float(SPINE_SCALE)}, 0.002));
}`,
  fragmentShader: /* glsl */ `
uniform sampler2D sheet;
varying vec2 onSheet;
varying vec3 stamp;
${ON_SHELF}
void main() {
  float ink = texture2D(sheet, onSheet, -0.5).r;
  gl_FragColor = vec4(shelved(stamp, vec3(0.0, 0.0, 1.0)).rgb, ink * legibility());
}`,
};

/** One quad a photographed spine, before its drawn one, which shows until the picture has loaded. */
export const PHOTOS = {
  vertexShader: /* glsl */ `
attribute vec4 spine, cell;
varying vec2 onSheet, local, size;
${PULL}
void main() {
  onSheet = cell.xy + vec2(uv.x, 1.0 - uv.y) * cell.zw;
  size = spine.zw / ${float(SPINE_SCALE)};
  local = uv * size;
  stand(spine, vec3(uv * spine.zw, 0.004));
}`,
  fragmentShader: /* glsl */ `
uniform sampler2D sheet;
varying vec2 onSheet, local, size;
${ON_SHELF}
void main() {
  vec4 picture = texture2D(sheet, onSheet, -0.5);
  if (picture.a < 0.5) discard;
  vec2 middle = local - 0.5 * size;
  vec3 color = picture.rgb / picture.a + rim(0.5 * size - abs(middle));
  gl_FragColor = shelved(color, normalize(vec3(middle.x / size.x, 0.0, 1.0)));
}`,
};

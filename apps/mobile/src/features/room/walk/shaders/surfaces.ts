import { BOOKCASE, ROOM } from '@rafta/logic/room';
import { roomColors } from '@rafta/tokens';
import { colorVector, float, LIGHT } from './light';

const { ceiling, lamp, oak, panel, plaster } = roomColors;

export const PROJECT = 'gl_Position = projectionMatrix * viewMatrix * vec4(p, 1.0);';

/** Floorboards, panelling and wallpaper, drawn on the inside of one box. */
export const SHELL = {
  vertexShader: /* glsl */ `
varying vec3 p, n;
void main() { p = position; n = -normal; ${PROJECT} }`,
  fragmentShader: /* glsl */ `
varying vec3 p, n;
${LIGHT}
float chance(float seed) { return fract(sin(mod(seed, 289.0) * 12.9898) * 437.585); }
float groove(float away, float width) {
  float blur = fwidth(away);
  return (1.0 - smoothstep(0.0, width + blur, abs(away))) * width / (width + 0.5 * blur);
}

vec3 boards() {
  float column = floor(p.x / 0.2);
  float along = p.z / 1.5 + chance(column);
  float plank = chance(column * 7.0 + floor(along));
  float grain = sin(p.x * 170.0 + 2.5 * sin(p.z * 3.0 + plank * 40.0 + p.x * 21.0)) / (1.0 + 300.0 * fwidth(p.x));
  float seam = max(groove((fract(p.x / 0.2 + 0.5) - 0.5) * 0.2, 0.006), groove(fract(along + 0.5) - 0.5, 0.004));
  return mix(${colorVector(oak.base)}, ${colorVector(oak.light)}, plank * 0.7 - 0.15) * (1.0 + 0.06 * grain) * (1.0 - 0.7 * seam);
}

vec3 wall(float along) {
  vec2 cell = vec2(abs(fract(along / 0.55) - 0.5) * 0.55 - 0.215, abs(p.y - 0.47) - 0.25);
  float frame = max(cell.x, cell.y);
  vec3 panel = ${colorVector(panel.base)} * (1.15 - 0.7 * groove(frame, 0.014) + 0.5 * groove(frame + 0.03, 0.012) - 0.6 * groove(p.y - 0.12, 0.012));
  panel = mix(panel, ${colorVector(panel.light)}, smoothstep(-0.05, -0.04, p.y - ${float(ROOM.wainscot)}));
  vec2 lattice = abs(fract(vec2(along + p.y * 0.7, along - p.y * 0.7) * 4.0) - 0.5);
  vec3 paper = mix(${colorVector(plaster.base)}, ${colorVector(plaster.light)}, 0.6 * (1.0 - smoothstep(0.05, 0.09, max(lattice.x, lattice.y))));
  float down = room.y - p.y;
  paper = mix(${colorVector(ceiling.light)}, paper, smoothstep(0.17, 0.18, down)) * (1.0 - 0.4 * groove(down - 0.19, 0.03));
  return mix(panel, paper, smoothstep(0.0, 0.002 + fwidth(p.y), p.y - ${float(ROOM.wainscot)}));
}

void main() {
  vec3 color = n.y > 0.5 ? boards() : n.y < -0.5 ? ${colorVector(plaster.light)} : wall(abs(n.x) > 0.5 ? p.z : p.x);
  vec3 corner = mix(vec3(0.55), vec3(1.0), smoothstep(-0.15, 0.7, min(p, room - p) + abs(n)));
  gl_FragColor = seen(lit(color, lightAt(p, n) * corner.x * corner.y * corner.z), p);
}`,
};

/** Modelled things. A tint's fourth part is 1 for what gives off light, and 2 for a flame. */
export const MODEL = {
  vertexShader: /* glsl */ `
uniform float time;
attribute vec4 tint;
varying vec3 p, n;
varying vec4 paint;
void main() {
  p = (modelMatrix * vec4(position, 1.0)).xyz;
  #ifdef USE_INSTANCING
  p += instanceMatrix[3].xyz;
  #endif
  if (tint.a > 1.5) p.xy += (p.y - 0.12) * vec2(0.1, 0.14) * sin(time * vec2(7.0, 9.0) + p.yx * 17.0);
  n = normal;
  paint = tint;
  ${PROJECT}
}`,
  fragmentShader: /* glsl */ `
varying vec3 p, n;
varying vec4 paint;
${LIGHT}
void main() {
  vec3 facing = normalize(gl_FrontFacing ? n : -n);
  float rim = 1.0 - abs(dot(facing, normalize(cameraPosition - p)));
  vec3 light = (lightAt(p, facing) + 0.12 * max(facing.z + facing.y, 0.0)) * (1.0 + 0.5 * rim * rim * rim);
  gl_FragColor = seen(mix(lit(paint.rgb, light), paint.rgb, min(paint.a, 1.0)), p);
}`,
};

/** The glow in the air around a lamp: a ball that fades towards its rim. */
export const HALO = {
  vertexShader: MODEL.vertexShader,
  fragmentShader: /* glsl */ `
varying vec3 p, n;
void main() {
  vec3 toEye = cameraPosition - p;
  float facing = dot(normalize(n), normalize(toEye));
  float inward = 1.0 - sqrt(max(1.0 - facing * facing, 0.0));
  gl_FragColor = vec4(${colorVector(lamp.base)}, min(0.8 * inward * inward, 0.18) * smoothstep(0.15, 0.9, length(toEye)));
}`,
};

/** A warm wash over the bookcases' fronts, so that titles can be read at any hour. */
export const WASH = `${colorVector(roomColors.lamp.light)} * (0.42 - 0.2 * brightness)`;

/** Boards and beams: instances of one box, with worn edges, and darker the deeper in a bookcase. */
export const TIMBER = {
  vertexShader: /* glsl */ `
attribute vec3 corner, extent, stain;
varying vec3 p, n, local, size, wood;
void main() { local = position * extent; size = extent; p = corner + local; n = normal; wood = stain; ${PROJECT} }`,
  fragmentShader: /* glsl */ `
varying vec3 p, n, local, size, wood;
${LIGHT}
void main() {
  vec3 inset = min(local, size - local) + abs(n);
  float edge = 1.0 - smoothstep(0.001, 0.007, min(inset.x, min(inset.y, inset.z)));
  vec2 run = size.y > size.x ? vec2(p.y, p.x + p.z) : vec2(p.x, p.y + p.z);
  float grain = sin(run.y * 420.0 + 3.0 * sin(run.x * 5.0 + run.y * 47.0)) / (1.0 + 900.0 * fwidth(run.y));
  float depth = mix(0.3, 1.0, smoothstep(0.05, ${float(BOOKCASE.depth)}, p.z));
  gl_FragColor = seen(lit(wood * (1.0 + 0.7 * edge + 0.14 * grain), (lightAt(p, n) + ${WASH}) * depth), p);
}`,
};

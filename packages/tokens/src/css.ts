import { schemes, type SchemeName } from './schemes';
import { radius, space } from './sizes';
import { tonesFor, type AccentName } from './tones';
import { fonts } from './type';

function declare(group: string, values: object): [string, string][] {
  return Object.entries(values).map(([name, value]) => [
    `--rafta-${group}-${name.replace(/[A-Z]/g, '-$&').toLowerCase()}`,
    typeof value === 'number' ? `${value}px` : String(value),
  ]);
}

/** The tokens as custom properties for web pages, such as `--rafta-accent-on-solid`. */
export function cssVariables(scheme: SchemeName, accent: AccentName): Record<string, string> {
  return Object.fromEntries([
    ...declare('color', schemes[scheme]),
    ...Object.entries(tonesFor(scheme, accent)).flatMap(([name, tone]) => declare(name, tone)),
    ...declare('font', fonts),
    ...declare('space', space),
    ...declare('radius', radius),
  ]);
}

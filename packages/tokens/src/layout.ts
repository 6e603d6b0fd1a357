import { size } from './sizes';

const breakpoints = { medium: 600, wide: 900 } as const;

export const sizeClasses = {
  compact: { gutter: 20, columns: 2, navigationWidth: 0 },
  medium: { gutter: 28, columns: 4, navigationWidth: size.rail },
  wide: { gutter: 28, columns: 6, navigationWidth: size.sidebar },
} as const;

export type SizeClass = keyof typeof sizeClasses;

export function sizeClassOf(width: number): SizeClass {
  if (width >= breakpoints.wide) return 'wide';
  return width >= breakpoints.medium ? 'medium' : 'compact';
}

import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

function disc(x: number, y: number, r: number): string {
  return `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;
}

function arch(r: number): string {
  return `M${50 - r} 84V48a${r} ${r} 0 0 1 ${2 * r} 0V84z`;
}

function diamond(r: number): string {
  return `M50 ${50 - r}l${r} ${r}l${-r} ${r}l${-r} ${-r}z`;
}

function wave(y: number): string {
  return `M14 ${y}q9 -8 18 0t18 0t18 0t18 0`;
}

const MOTIFS = [
  { lines: arch(32) + arch(22), solid: arch(12) },
  { lines: disc(50, 50, 35) + disc(50, 60, 25), solid: disc(50, 71, 14) },
  { lines: diamond(38) + diamond(26), solid: diamond(14) },
  { lines: wave(60) + wave(70) + wave(80), solid: disc(50, 32, 15) },
  { lines: `${diamond(38)}M23 23h54v54h-54z`, solid: disc(50, 50, 12) },
  { lines: 'M12 82L40 36L68 82zM54 59L66 44L90 82H68', solid: disc(68, 25, 9) },
  {
    lines: disc(37, 50, 26) + disc(63, 50, 26),
    solid: 'M50 27.5a26 26 0 0 1 0 45a26 26 0 0 1 0-45z',
  },
  {
    lines: 'M50 86Q18 82 18 48Q48 52 50 86Q52 52 82 48Q82 82 50 86V58',
    solid: 'M50 14Q72 36 50 58Q28 36 50 14z',
  },
  { lines: disc(50, 50, 36), solid: 'M55 28a22.5 22.5 0 1 0 16 30a19 19 0 0 1-16-30z' },
  {
    lines: 'M18 82V66h16V50h16V34h16V18h16V82zM34 82V66M50 82V50M66 82V34',
    solid: disc(29, 29, 10),
  },
  {
    lines: 'M16 74H84M28 83H72M50 44V20M37 48L25 28M63 48L75 28M28 58L12 49M72 58L88 49',
    solid: 'M32 74a18 18 0 0 1 36 0z',
  },
];

interface Props {
  pick: number;
  color: string;
  /** Thickens the lines, which would vanish at thumbnail size. */
  small: boolean;
}

/** One of a set of small emblems, filling its parent. Any whole number picks one. */
export function Ornament({ pick, color, small }: Props): ReactElement {
  const motif = MOTIFS[pick % MOTIFS.length];
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 100 100">
      <Path
        d={motif?.lines}
        fill="none"
        stroke={color}
        strokeWidth={small ? 3.5 : 1.5}
        strokeOpacity={0.55}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d={motif?.solid} fill={color} fillOpacity={0.85} />
    </Svg>
  );
}

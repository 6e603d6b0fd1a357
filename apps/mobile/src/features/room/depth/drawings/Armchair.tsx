import { roomColors } from '@rafta/tokens';
import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { BothSides, Drawing, Glow, Line, Shaded, type Frame } from '../paint';

const { brass, linen, madder, saffron, shadow, velvet, walnut } = roomColors;

export const ARMCHAIR_FRAME: Frame = [-54, -114, 108, 126];

export function Armchair(): ReactElement {
  return (
    <Drawing frame={ARMCHAIR_FRAME}>
      <BothSides>
        <Path d="M-32-16h6l-2 11h-3z" fill={walnut.dark} />
        <Shaded d="M-43-12h9l-5 21h-4z" colors={[walnut.dark, walnut.light]} />
        <Path d="M-43 6h4.7l-.8 4h-3.9z" fill={brass.base} />
      </BothSides>
      <Shaded
        d="M-33-42C-38-70-40-92-33-102C-22-115 22-115 33-102C40-92 38-70 33-42Z"
        colors={[velvet.light, velvet.base, velvet.dark]}
      />
      <Line
        d="M-16-94L8-64L24-79L16-94L-8-64L-24-79ZM0-94L-8-79L0-66L8-79ZM-16-94l-3-11M0-94v-14M16-94l3-11"
        color={velvet.dark}
        width={0.8}
        opacity={0.35}
      />
      <Line
        d="M-16-94h.1M0-94h.1M16-94h.1M-24-79h.1M-8-79h.1M8-79h.1M24-79h.1"
        color={velvet.dark}
        width={2.8}
      />
      <BothSides>
        <Shaded
          d="M-31-104C-42-106-48-95-46-83C-45-73-40-68-41-56L-30-48C-28-70-26-92-31-104Z"
          colors={[velvet.light, velvet.base, velvet.dark]}
          across
        />
      </BothSides>
      <Shaded d="M-42-30H42V-12Q0-5-42-12Z" colors={[velvet.dark, velvet.base, velvet.dark]} />
      <Shaded d="M-30-49Q0-52 30-49L35-32H-35Z" colors={[velvet.base, velvet.light]} />
      <Shaded d="M-35-33Q0-38 35-33V-23Q0-18-35-23Z" colors={[velvet.light, velvet.base]} />
      <Line d="M-34-33Q0-38 34-33" color={linen.light} width={0.7} opacity={0.3} />
      <Glow frame={[-32, -56, 50, 18]} color={shadow} strength={0.55} />
      <G transform="translate(-8 -61) rotate(-10)">
        <Shaded
          d="M-17-16Q0-12 17-16Q14 0 17 15Q0 13-17 15Q-14 0-17-16Z"
          colors={[saffron.light, saffron.base, saffron.dark]}
        />
        <Path d="M0-9L9 0L0 9L-9 0Z" fill={madder.base} />
        <Path d="M0-4L4 0L0 4L-4 0Z" fill={linen.light} />
      </G>
      <BothSides>
        <Shaded
          d="M-43-61Q-36-68-29-60L-31-40L-51-50Z"
          colors={[velvet.light, velvet.light, velvet.dark]}
          across
        />
        <Shaded
          d="M-48-38A10.5 10.5 0 1 1-33-40L-33-11Q-39-8-45-11Z"
          colors={[velvet.base, velvet.base, velvet.dark]}
        />
        <Line
          d="M-42-16h.1M-42.5-22h.1M-43-28h.1M-44-34h.1M-45.5-40h.1M-48-46h.1M-45-52h.1M-39-52h.1M-35.5-47h.1"
          color={brass.base}
          width={1.5}
        />
      </BothSides>
      <Shaded
        d="M13-111Q26-110 34-104C36-90 33-76 33-66L15-64C17-80 17-98 13-111Z"
        colors={[linen.light, linen.base, linen.dark]}
        across
      />
      <Line d="M16.5-72L32.5-74M17-77L33-79" color={madder.base} width={1.8} />
      <Line d="M16-64v4M19.3-64v4M22.6-65v4M26-65v4M29.3-65v4M32.5-66v4" color={linen.base} />
    </Drawing>
  );
}

import { duck, flower, garden, room, sparkle, waves } from './props';
import { box, dot, layers, line, oval, PAINT, placed, repeated, shape } from './shapes';

const {
  ink,
  white,
  cream,
  sky,
  blue,
  navy,
  grass,
  yellow,
  orange,
  red,
  pink,
  purple,
  wood,
  darkWood,
  shadow,
} = PAINT;

export const SWIMMING_MEDAL = layers(
  box(0, 0, 400, 400, '#BFE6F5'),
  waves(110, '#9CD6F0'),
  waves(220, '#7CC3E8'),
  waves(330, '#5FAEDD'),
  repeated(15, (float) => box(float * 28, 52, 25, 18, float % 2 === 0 ? white : orange, 8)),
  shape('M96 0H156L226 170H176Z', navy),
  shape('M304 0H244L174 170H224Z', red),
  box(178, 156, 44, 22, '#DDA92B', 6),
  dot(205, 258, 86, shadow),
  dot(200, 252, 86, yellow),
  dot(200, 252, 68, '#DDA92B'),
  duck(148, 200, 1, cream),
  sparkle(84, 190, 1.6),
  sparkle(320, 168, 1.2),
  sparkle(326, 300, 1.7),
);

export const PAINTING = layers(
  room('#E6DFF7'),
  line('M180 44L104 372M220 44L296 372M200 44V340', darkWood, 12),
  box(70, 72, 260, 196, white, 6),
  box(82, 84, 236, 172, sky),
  ...[red, orange, yellow, grass, purple].map((color, band) => {
    const radius = 100 - band * 11;
    return line(`M${200 - radius} 214a${radius} ${radius} 0 0 1 ${2 * radius} 0`, color, 12);
  }),
  box(82, 210, 236, 46, blue),
  duck(166, 174, 0.68, white),
  box(56, 266, 288, 14, darkWood, 6),
  shape('M312 92L292 156L310 148L320 164L326 100L340 162L348 146L366 150L336 90Z', red),
  dot(324, 84, 32, red),
  dot(324, 84, 22, yellow),
  sparkle(324, 84, 1.2),
);

function spokedWheel(x: number): string {
  return placed(
    x,
    284,
    1,
    line('M-52 0H52M0 -52V52M-37 -37L37 37M-37 37L37 -37', white, 2.5),
    line('M-56 0a56 56 0 1 0 112 0a56 56 0 1 0 -112 0', ink, 11),
  );
}

export const BICYCLE = layers(
  garden(),
  oval(200, 346, 170, 14, shadow),
  spokedWheel(108),
  spokedWheel(292),
  line('M108 284L160 204H264L190 284ZM190 284L152 182M292 284L254 158', '#8668D6', 11),
  line('M254 158Q248 140 222 144M134 178H170', ink, 11),
  dot(190, 284, 15, yellow),
  line('M190 284L202 308H218', ink, 6),
  duck(274, 124, 0.56),
  shape('M268 166H334L326 206H280Z', wood),
  line('M276 180H328M280 193H324', darkWood, 2),
  flower(36, 348, 1, pink),
  flower(362, 352, 1, white),
);

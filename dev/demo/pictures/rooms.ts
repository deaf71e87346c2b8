import { duck, room, sock, sparkle, sunnyWindow } from './props';
import { box, dot, layers, line, oval, PAINT, placed, repeated, shape } from './shapes';

const { ink, white, cream, sky, blue, teal, leaf, yellow, orange, red, pink, purple, darkWood, shadow } =
  PAINT;

const BEDROOM = layers(
  room('#F1E4D6'),
  sunnyWindow(232, 56, pink),
  box(52, 122, 118, 8, darkWood, 4),
  box(62, 82, 13, 40, red, 2),
  box(77, 76, 15, 46, teal, 2),
  box(94, 86, 12, 36, purple, 2),
  duck(118, 85, 0.42),
  oval(210, 360, 135, 24, '#FBE3EA'),
  oval(210, 360, 100, 15, pink),
  box(36, 176, 18, 152, darkWood, 8),
  box(290, 222, 18, 106, darkWood, 8),
  box(48, 272, 248, 20, darkWood),
  box(54, 240, 236, 36, cream, 10),
  box(60, 212, 70, 34, white, 16),
  box(322, 252, 58, 72, '#E9C79B', 6),
  line('M328 288H374', shadow, 3),
  dot(351, 271, 4, darkWood),
  dot(351, 305, 4, darkWood),
  line('M351 250V222M340 250H362', darkWood, 5),
  shape('M338 194H364L374 226H328Z', yellow),
);

export const TIDY_BEDROOM = layers(
  BEDROOM,
  box(120, 228, 170, 62, blue, 12),
  box(116, 228, 26, 62, sky, 10),
  repeated(4, (star) => sparkle(166 + star * 33, 249 + (star % 2) * 21, 0.65)),
  sparkle(186, 180, 1.2, yellow),
  sparkle(210, 202, 0.7, yellow),
);

export const MESSY_BEDROOM = layers(
  BEDROOM,
  shape('M124 244Q150 206 184 230Q220 200 252 228Q292 222 290 284Q240 276 210 296Q170 272 126 286Z', blue),
  dot(96, 314, 17, red),
  line('M81 312Q96 322 111 310', white, 4),
  box(140, 314, 52, 11, leaf, 2),
  box(148, 303, 48, 11, yellow, 2),
  sock(236, 300, purple),
  sock(130, 342, teal),
);

const FUR = '#E3A968';

export const DOG = layers(
  room('#DDEBDD'),
  box(42, 56, 78, 70, darkWood, 5),
  box(49, 63, 64, 56, cream),
  line('M66 91H96M64 87V95M98 87V95', FUR, 9),
  oval(200, 340, 150, 34, blue),
  oval(200, 340, 120, 23, sky),
  line('M256 312Q316 300 306 238', FUR, 20),
  oval(200, 276, 68, 70, FUR),
  oval(200, 276, 34, 48, cream),
  line('M172 280V334M228 280V334', FUR, 28),
  oval(168, 342, 22, 13, cream),
  oval(232, 342, 22, 13, cream),
  line('M160 220Q200 246 240 220', red, 12),
  dot(200, 244, 10, yellow),
  oval(200, 162, 66, 60, FUR),
  shape('M160 110Q108 108 114 190Q132 214 150 178ZM240 110Q292 108 286 190Q268 214 250 178Z', darkWood),
  oval(200, 188, 36, 28, cream),
  box(190, 194, 20, 26, pink, 10),
  line('M200 180V188M180 190Q190 202 200 188Q210 202 220 190', ink, 3),
  oval(200, 174, 12, 9, ink),
  repeated(2, (eye) => placed(174 + eye * 52, 150, 1, dot(0, 0, 8, ink), dot(3, -3, 2.5, white))),
  line('M52 372L84 356', darkWood, 9),
  oval(98, 349, 22, 13, red),
);

function block(x: number, y: number, color: string): string {
  return layers(box(x, y, 58, 58, color, 7), sparkle(x + 29, y + 29, 1.3));
}

export const BLOCKS = layers(
  room('#EAE3F8'),
  line('M0 36Q200 84 400 36', white, 3),
  shape('M30 43L66 50L42 80ZM334 50L370 43L358 80Z', pink),
  shape('M96 54L132 58L110 88ZM268 58L304 54L290 88Z', teal),
  shape('M182 60H218L200 92Z', yellow),
  oval(200, 344, 140, 20, shadow),
  block(110, 286, red),
  block(171, 286, teal),
  block(232, 286, orange),
  block(140, 227, blue),
  block(201, 227, pink),
  block(171, 168, leaf),
  duck(160, 98, 0.8),
);

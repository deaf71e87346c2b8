import { bubble, duck, flower, room, sock, sparkle, sunnyWindow } from './props';
import { box, dot, layers, line, oval, PAINT, placed, repeated, shape } from './shapes';

const { ink, white, cream, sky, blue, navy, teal, leaf, pine, yellow, orange, red, pink, purple } = PAINT;
const { wood, darkWood, grey, shadow } = PAINT;

function fish(x: number, y: number, scale: number, color: string): string {
  return placed(
    x,
    y,
    scale,
    shape('M-18 0L-42 -16Q-36 0 -42 16Z', color),
    oval(0, 0, 27, 18, color),
    line('M-5 -14Q2 0 -5 14', white, 5),
    dot(14, -4, 3, ink),
  );
}

export const FISH_TANK = layers(
  room('#FCEBD0'),
  box(48, 318, 16, 82, darkWood),
  box(336, 318, 16, 82, darkWood),
  box(26, 300, 348, 20, darkWood, 8),
  box(48, 96, 304, 204, '#E6F5FB', 14),
  box(55, 124, 290, 170, '#8FD0EA', 8),
  line('M92 280q-16 -24 0 -46t0 -48M310 280q14 -20 0 -38t0 -36', leaf, 10),
  line('M114 280q14 -18 0 -34t0 -26M290 280q-12 -16 0 -34', pine, 9),
  shape('M55 294V274Q130 258 200 274T345 270V294Z', '#F3DDA8'),
  oval(232, 278, 22, 12, purple),
  oval(202, 284, 14, 8, pink),
  fish(200, 190, 1.25, orange),
  fish(290, 158, 0.65, yellow),
  fish(164, 244, 0.6, red),
  bubble(244, 166, 0.6),
  bubble(236, 144, 0.8),
  box(42, 84, 316, 20, navy, 8),
  sparkle(84, 146, 1.1),
);

function pot(x: number, color: string): string {
  return placed(
    x,
    250,
    1,
    shape('M-34 10H34L26 70H-26Z', color),
    box(-40, 0, 80, 18, color, 6),
    box(-33, 18, 66, 5, shadow),
  );
}

export const PLANTS = layers(
  room('#E3F0EC'),
  sunnyWindow(140, 44, yellow),
  box(0, 318, 400, 82, '#E9C79B'),
  line('M84 250V168M84 222H62V198M84 208H106V184', leaf, 20),
  dot(84, 156, 8, pink),
  pot(84, orange),
  flower(178, 206, 1.5, red),
  flower(222, 200, 1.6, purple),
  flower(200, 178, 2.1, pink),
  pot(200, blue),
  shape('M316 252Q262 226 268 172Q314 190 316 252Q318 190 364 172Q370 226 316 252Z', leaf),
  shape('M316 252Q284 190 316 138Q348 190 316 252Z', pine),
  pot(316, pink),
  line('M150 358H196', darkWood, 11),
  shape('M194 344Q240 342 256 358Q240 374 194 372Z', grey),
);

function plate(x: number, color: string): string {
  return layers(dot(x, 218, 46, color), dot(x, 218, 31, white));
}

export const WASHING_UP = layers(
  box(0, 0, 400, 400, '#BFE3DF'),
  repeated(8, (tile) => line(`M${tile * 56} 0V270M0 ${tile * 56}H400`, '#FFFFFF70', 3)),
  line('M112 240V128a28 28 0 0 0 -56 0v12', '#8E99A8', 14),
  plate(272, pink),
  plate(300, yellow),
  plate(328, blue),
  repeated(7, (bar) => line(`M${232 + bar * 23} 236V266`, darkWood, 5)),
  duck(108, 154, 0.8),
  repeated(6, (foam) => dot(46 + foam * 29, 238 - (foam % 2) * 6, 19, white)),
  shape('M24 238H214L204 270H34Z', red),
  box(0, 266, 400, 134, cream),
  box(0, 266, 400, 22, wood),
  repeated(2, (door) => box(22 + door * 184, 306, 172, 110, '#F3E3C3', 8)),
  dot(176, 336, 6, darkWood),
  dot(224, 336, 6, darkWood),
  bubble(170, 116, 1.5),
  bubble(206, 80, 1),
  bubble(208, 150, 0.8),
  sparkle(340, 140, 1.5),
  sparkle(304, 116, 0.9),
);

export const LAUNDRY = layers(
  room('#FBE3EA'),
  line('M0 56Q200 84 400 56', darkWood, 3),
  sock(76, 66, teal),
  sock(120, 69, teal),
  sock(184, 71, yellow),
  sock(228, 71, yellow),
  sock(292, 68, purple),
  sock(336, 64, purple),
  oval(200, 342, 176, 14, shadow),
  box(36, 150, 160, 190, white, 16),
  line('M38 190H194', grey, 3),
  dot(166, 171, 9, blue),
  box(54, 166, 44, 10, grey, 5),
  dot(116, 262, 55, grey),
  dot(116, 262, 43, sky),
  shape('M73 262q22 -14 43 0t43 0a43 43 0 0 1 -86 0Z', blue),
  bubble(104, 280, 0.8),
  box(234, 244, 122, 22, blue, 11),
  box(240, 222, 112, 22, yellow, 11),
  box(236, 200, 110, 22, leaf, 11),
  box(248, 178, 94, 22, red, 11),
  shape('M220 268H370L356 342H234Z', '#E9C79B'),
  line('M232 296H358M236 318H354M264 280V336M295 280V336M326 280V336', wood, 4),
  box(214, 260, 162, 16, darkWood, 8),
);

import { bubble, duck, flower, garden, sparkle } from './props';
import { box, dot, layers, line, oval, PAINT, placed, repeated, shape } from './shapes';

const { ink, white, sky, blue, navy, leaf, pine, yellow, red, pink, purple, grey, shadow } = PAINT;

const STREET = layers(
  garden(),
  line('M0 216H400M0 256H400', '#F1EAE2', 9),
  repeated(11, (post) => shape(`M${post * 38} 282V196l12 -14l12 14V282Z`, white)),
  box(0, 312, 400, 88, '#DAD5D0'),
  box(0, 306, 400, 8, '#F1EAE2'),
);

function bin(x: number, color: string, lid: string): string {
  return placed(
    x,
    176,
    1,
    oval(0, 176, 62, 9, shadow),
    shape('M-54 14H54L43 170H-43Z', color),
    line('M-18 -4V-12H18V-4', lid, 6),
    box(-62, -3, 124, 22, lid, 9),
    dot(0, 70, 25, white),
    shape('M-12 82Q-16 56 14 56Q16 84 -12 82Z', color),
    line('M-20 116V150M0 116V150M20 116V150', shadow, 5),
    box(-56, 144, 16, 34, ink, 7),
    box(40, 144, 16, 34, ink, 7),
  );
}

export const BINS = layers(
  STREET,
  flower(34, 268, 1, pink),
  flower(368, 266, 1, purple),
  bin(130, leaf, pine),
  bin(270, blue, navy),
);

function wheel(x: number): string {
  return layers(dot(x, 318, 32, ink), dot(x, 318, 15, grey));
}

export const CAR = layers(
  STREET,
  oval(190, 350, 165, 14, '#B5DAF6'),
  shape('M84 250Q100 164 170 164H206Q256 164 286 250Z', red),
  box(36, 236, 304, 80, red, 34),
  shape('M108 238Q120 180 174 180V238ZM188 180H204Q240 180 262 238H188Z', sky),
  line('M181 246V304', shadow, 3),
  line('M194 258H212', white, 5),
  oval(326, 264, 10, 13, yellow),
  wheel(108),
  wheel(272),
  bubble(92, 168, 1.5),
  bubble(124, 136, 1),
  bubble(270, 150, 1.2),
  sparkle(74, 266, 1.1),
  sparkle(296, 212, 1.3, yellow),
  duck(322, 290, 0.48),
  repeated(3, (foam) => dot(328 + foam * 17, 334, 11, white)),
  shape('M314 334H376L368 382H322Z', blue),
);

import { box, dot, layers, line, oval, PAINT, placed, repeated, shape } from './shapes';

const { ink, white, sky, grass, leaf, yellow, orange, pink, wood, shadow } = PAINT;

/** A wall, and floorboards from 290 down. */
export function room(wall: string): string {
  return layers(
    box(0, 0, 400, 400, wall),
    repeated(8, (stripe) => box(stripe * 52, 0, 24, 290, '#FFFFFF30')),
    box(0, 290, 400, 110, wood),
    box(0, 280, 400, 12, white),
    line('M0 326H400M0 364H400M90 294V326M290 326V364M170 364V400', shadow, 2),
  );
}

/** Sky, hills, and a lawn from 270 down. */
export function garden(): string {
  return layers(
    box(0, 0, 400, 400, sky),
    dot(335, 66, 30, '#F9DC82'),
    cloud(80, 72, 1),
    cloud(232, 46, 0.6),
    oval(70, 275, 200, 80, '#CFE7B9'),
    oval(350, 280, 170, 66, '#BFE0A5'),
    box(0, 270, 400, 130, grass),
  );
}

export function cloud(x: number, y: number, scale: number): string {
  return placed(
    x,
    y,
    scale,
    box(-42, -4, 84, 24, white, 12),
    dot(-12, -6, 19, white),
    dot(14, -3, 14, white),
  );
}

export function sunnyWindow(x: number, y: number, curtain: string): string {
  return placed(
    x,
    y,
    1,
    box(0, 0, 120, 116, white, 8),
    box(8, 8, 104, 100, sky, 3),
    dot(82, 34, 13, '#F9DC82'),
    shape('M8 108V90Q50 66 112 94V108Z', grass),
    line('M60 6V110M6 58H114', white, 5),
    shape('M-10 -4H24Q24 56 2 76L8 124H-10ZM130 -4H96Q96 56 118 76L112 124H130Z', curtain),
    line('M-16 -5H136', PAINT.darkWood, 6),
  );
}

export function sparkle(x: number, y: number, scale: number, color = white): string {
  return placed(x, y, scale, shape('M0 -12Q2 -2 12 0Q2 2 0 12Q-2 2 -12 0Q-2 -2 0 -12Z', color));
}

export function bubble(x: number, y: number, scale: number): string {
  return placed(x, y, scale, dot(0, 0, 10, '#FFFFFFA0'), line('M-6 -2A6 6 0 0 1 -1 -6', white, 2));
}

export function flower(x: number, y: number, scale: number, color: string): string {
  const petal = (index: number): string => `<g transform="rotate(${index * 72})">${dot(0, -8, 6, color)}</g>`;
  return placed(x, y, scale, line('M0 0V34', leaf, 3), repeated(5, petal), dot(0, 0, 4.5, yellow));
}

/** Our mascot, 100 units square. */
export function duck(x: number, y: number, scale: number, color = yellow): string {
  return placed(
    x,
    y,
    scale,
    shape('M6 44C15 53 28 54 42 49L72 48C85 53 90 62 87 71C83 85 66 89 46 89C20 89 4 73 6 44Z', color),
    dot(62, 32, 22, color),
    shape('M80 31C87 33 94 32 98 30C99 39 90 45 79 43Z', orange),
    dot(68, 27, 3.4, ink),
    dot(63, 39, 4.2, pink),
    shape('M26 63C36 60 50 60 58 65C57 79 31 82 26 63Z', shadow),
  );
}

export function sock(x: number, y: number, color: string): string {
  return placed(x, y, 1, line('M0 6V24L14 31', color, 14), box(-8, -3, 16, 9, white, 2));
}

/** Water from `y` to the foot of the picture. */
export function waves(y: number, color: string): string {
  return shape(`M-10 ${y}q22 -14 44 0${'t44 0'.repeat(9)}V460H-10Z`, color);
}

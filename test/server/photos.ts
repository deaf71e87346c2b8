import sharp from 'sharp';

let photosMade = 0;

/** A small JPEG that differs from the ones made before it. */
export function makePhoto({ width = 64, height = 48 } = {}) {
  photosMade += 1;
  const background = { r: (photosMade * 37) % 256, g: (photosMade * 101) % 251, b: (photosMade * 13) % 241 };
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

/** The opening of an M4A file, which is what the server knows a voice clip by. */
export function makeClip() {
  return Buffer.concat([
    Buffer.from([0, 0, 0, 24]),
    Buffer.from('ftypM4A \0\0\0\0M4A mp42'),
    Buffer.alloc(256),
  ]);
}

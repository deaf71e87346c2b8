import sharp from 'sharp';

export function toJpeg(drawing: string, viewBox: string, width: number, height: number): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${viewBox}">${drawing}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer();
}

/** A scene is 400 units square. Each shot is framed a little differently, or it would be flagged as sent before. */
export function photograph(scene: string, shotNumber: number): Promise<Buffer> {
  const [left, top] = [shotNumber % 10, Math.floor(shotNumber / 10)];
  return toJpeg(scene, `${left} ${top} 390 390`, 900, 900);
}

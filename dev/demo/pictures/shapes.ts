export const PAINT = {
  ink: '#3B3440',
  white: '#FFFFFF',
  cream: '#FFF6E3',
  sky: '#CFE7F8',
  blue: '#7DB0E0',
  navy: '#35507F',
  teal: '#6FCBC4',
  grass: '#A9D68B',
  leaf: '#6BA85A',
  pine: '#3F7A54',
  yellow: '#F6C94A',
  orange: '#F29A4A',
  red: '#E2665C',
  pink: '#F49AB5',
  purple: '#B9A2EE',
  wood: '#C99B6B',
  darkWood: '#8C6446',
  grey: '#C9CED6',
  shadow: '#00000018',
};

export function box(x: number, y: number, width: number, height: number, fill: string, corner = 0): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${corner}" fill="${fill}"/>`;
}

export function oval(x: number, y: number, across: number, down: number, fill: string): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${across}" ry="${down}" fill="${fill}"/>`;
}

export function dot(x: number, y: number, radius: number, fill: string): string {
  return oval(x, y, radius, radius, fill);
}

export function shape(outline: string, fill: string): string {
  return `<path d="${outline}" fill="${fill}"/>`;
}

export function line(course: string, color: string, width: number): string {
  return `<path d="${course}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

/** Later parts are painted over earlier ones. */
export function layers(...parts: string[]): string {
  return parts.join('');
}

export function placed(x: number, y: number, scale: number, ...parts: string[]): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">${layers(...parts)}</g>`;
}

export function repeated(count: number, draw: (index: number) => string): string {
  return layers(...Array.from({ length: count }, (_, index) => draw(index)));
}

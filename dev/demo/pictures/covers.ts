import { toJpeg } from './photograph';
import { cloud, duck, flower, sparkle, waves } from './props';
import { box, dot, layers, line, oval, PAINT, repeated, shape } from './shapes';

const { ink, white, cream, sky, blue, navy, teal, grass, leaf, pine, yellow, orange, red, pink, purple } =
  PAINT;
const { wood, darkWood, grey, shadow } = PAINT;

/** A cover is 300 by 420 units. Its art lies between the title and the author. */
export interface Cover {
  titleLines: string[];
  author: string;
  paper: string;
  lettering: string;
  art: string;
}

export const COVERS = {
  garden: {
    titleLines: ['The Secret', 'Garden'],
    author: 'Frances Hodgson Burnett',
    paper: pine,
    lettering: cream,
    art: layers(
      line('M84 370V226a66 66 0 0 1 132 0V370', leaf, 36),
      shape('M96 380V228a54 54 0 0 1 108 0V380Z', wood),
      line('M124 186V376M150 178V376M176 186V376', shadow, 3),
      dot(186, 286, 7, yellow),
      flower(46, 322, 1.6, pink),
      flower(256, 316, 1.8, purple),
      flower(84, 204, 1, white),
      flower(206, 178, 1, pink),
    ),
  },
  island: {
    titleLines: ['Treasure', 'Island'],
    author: 'Robert Louis Stevenson',
    paper: '#FBDDA6',
    lettering: navy,
    art: layers(
      dot(232, 280, 52, orange),
      line('M146 150V310', darkWood, 6),
      shape('M152 176Q226 226 216 288H152ZM140 192Q92 238 82 288H140Z', white),
      shape('M148 146L186 158L148 170Z', ink),
      shape('M62 300H238L208 350H92Z', darkWood),
      waves(340, teal),
    ),
  },
  moon: {
    titleLines: ['From the Earth', 'to the Moon'],
    author: 'Jules Verne',
    paper: navy,
    lettering: yellow,
    art: layers(
      dot(228, 186, 38, cream),
      dot(216, 176, 8, shadow),
      dot(240, 200, 6, shadow),
      repeated(4, (star) => sparkle(44 + star * 70, 340 - (star % 3) * 44, 0.8)),
      shape('M112 312H148L130 368Z', orange),
      shape('M104 264L78 324L130 300L182 324L156 264Z', red),
      shape('M130 156Q180 216 154 314H106Q80 216 130 156Z', white),
      dot(130, 230, 18, red),
      dot(130, 230, 12, sky),
    ),
  },
  duckling: {
    titleLines: ['The Ugly', 'Duckling'],
    author: 'Hans Christian Andersen',
    paper: '#FBD9E3',
    lettering: '#8E3D5B',
    art: layers(
      line('M250 340V220M272 340V250', leaf, 4),
      line('M250 224V196M272 254V230', darkWood, 11),
      waves(310, sky),
      duck(56, 176, 1.8, '#A9AFBA'),
      waves(334, blue),
    ),
  },
  balloon: {
    titleLines: ['The Wizard', 'of Oz'],
    author: 'L. Frank Baum',
    paper: '#DDD2F7',
    lettering: '#4B3494',
    art: layers(
      cloud(62, 310, 0.8),
      cloud(246, 200, 0.7),
      line('M130 290L136 326M170 290L164 326', darkWood, 3),
      shape('M128 294C40 220 90 144 150 144S260 220 172 294Z', leaf),
      shape('M142 294C104 220 124 144 150 144S196 220 158 294Z', yellow),
      box(128, 322, 44, 32, wood, 7),
    ),
  },
  heidi: {
    titleLines: ['Heidi'],
    author: 'Johanna Spyri',
    paper: sky,
    lettering: '#A63A33',
    art: layers(
      shape('M-30 340L100 130L176 250L222 180L330 340Z', grey),
      shape('M100 130L136 186L114 178L98 196L84 178L64 188Z', white),
      oval(150, 390, 230, 84, grass),
      box(160, 286, 72, 50, cream),
      shape('M146 290L196 246L246 290Z', red),
      box(186, 306, 20, 30, darkWood, 3),
      flower(60, 330, 1, white),
      flower(100, 338, 0.9, pink),
    ),
  },
} satisfies Record<string, Cover>;

function centredText(words: string, y: number, size: number, fill: string): string {
  return `<text x="154" y="${y}" font-size="${size}" fill="${fill}" font-family="Georgia, serif" font-weight="bold" text-anchor="middle">${words}</text>`;
}

export function printCover({ titleLines, author, paper, lettering, art }: Cover): Promise<Buffer> {
  const drawing = layers(
    box(0, 0, 300, 420, paper),
    art,
    ...titleLines.map((words, index) => centredText(words, 72 + index * 38, 30, lettering)),
    box(0, 372, 300, 48, cream),
    centredText(author, 398, 15, ink),
    box(0, 0, 12, 420, shadow),
  );
  return toJpeg(drawing, '0 0 300 420', 600, 840);
}

import { createRequire } from 'node:module';
import sharp from 'sharp';
import type { DemoCourse, DemoSlide } from './types.ts';

export interface FrameSize {
  width: number;
  height: number;
}

const FONT_FILE = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold/IBMPlexSansArabic_600SemiBold.ttf',
);

function createBackground({ width, height }: FrameSize, colors: string[], shapes: string): Buffer {
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <linearGradient id="fill" x2="1" y2="1">
      <stop stop-color="${colors[0]}"/><stop offset="1" stop-color="${colors[1]}"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#fill)"/>
    <circle cx="15%" cy="0" r="${Math.min(width, height) * 0.7}" fill="white" opacity="0.1"/>
    ${shapes}
  </svg>`);
}

export function renderCover(course: DemoCourse): Promise<Buffer> {
  const emblem = `<g transform="translate(382 158) scale(2.6)" fill="none" stroke="white"
    stroke-width="6" stroke-linecap="round" stroke-linejoin="round">${course.emblem}</g>`;
  return sharp(createBackground({ width: 1024, height: 576 }, course.colors, emblem))
    .png()
    .toBuffer();
}

export function renderDiagram(svg: string): Promise<Buffer> {
  return sharp(Buffer.from(svg)).png().toBuffer();
}

export async function renderSlide(
  course: DemoCourse,
  slide: DemoSlide,
  size: FrameSize,
): Promise<Buffer> {
  // Pango markup. Pango shapes Arabic and gives each line its own direction.
  const markup = [
    `<span size="150%" foreground="white">${slide.heading}</span>`,
    ...slide.lines.map((line) => `<span foreground="#E2E8F0">${line}</span>`),
    slide.formula ? `<span size="130%" foreground="#FDE68A">${slide.formula}</span>` : '',
  ].join('\n');
  const text = await sharp({
    text: {
      text: markup.trim(),
      font: 'IBM Plex Sans Arabic SemiBold 36',
      fontfile: FONT_FILE,
      width: size.width - 60,
      align: 'centre',
      spacing: 18,
      rgba: true,
    },
  })
    .png()
    .toBuffer();
  const shade = '<rect width="100%" height="100%" fill="#0F172A" opacity="0.55"/>';
  return sharp(createBackground(size, course.colors, shade))
    .composite([{ input: text }])
    .png()
    .toBuffer();
}

function createDiagram(shapes: string, labels: [x: number, y: number, text: string][]): string {
  const texts = labels.map(([x, y, text]) => `<text x="${x}" y="${y}">${text}</text>`).join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="360" viewBox="0 0 320 120">
    <rect width="320" height="120" fill="white"/>
    <g fill="none" stroke="#17142B" stroke-width="2" stroke-linejoin="round">${shapes}</g>
    <g font-family="IBM Plex Sans Arabic, sans-serif" font-size="15" fill="#17142B"
      text-anchor="middle">${texts}</g>
  </svg>`;
}

export const PARALLEL_CAPACITORS = createDiagram(
  `<path d="M30 60h60M230 60h60M154 35H90v50h64M166 35h64v50h-64"/>
   <path d="M154 23v24M166 23v24M154 73v24M166 73v24"/>`,
  [
    [194, 26, '3 µF'],
    [194, 106, '6 µF'],
  ],
);

export const SERIES_CAPACITORS = createDiagram(
  '<path d="M30 70h74M116 70h88M216 70h74M104 54v32M116 54v32M204 54v32M216 54v32"/>',
  [
    [110, 42, '4 µF'],
    [210, 42, '12 µF'],
  ],
);

export const AREA_UNDER_LINE = createDiagram(
  `<path d="M100 98l110-80v80z" fill="#EDE7FE" stroke="none"/>
   <path d="M80 98h170M100 112V8"/><path d="M100 98l121-88" stroke="#7C3AED"/>
   <path d="M210 18v80" stroke-dasharray="4 3"/>`,
  [
    [90, 114, '0'],
    [210, 114, '3'],
    [252, 24, 'y = 2x'],
  ],
);

/** The side of the square in which the glyphs are drawn. */
export const GLYPH_GRID_SIZE = 24;

function drawStroke(path: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="black" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

/** Symbols that Ionicons lacks. The app tints them. */
export const GLYPHS = {
  elevator: `<rect x="4" y="2" width="16" height="20" rx="3" fill="none" stroke="black" stroke-width="2"/>
    <path d="M12 6.2 15 10H9Z M12 17.8 9 14h6Z" stroke="black" stroke-linejoin="round" stroke-width="1.2"/>`,
  escalator: `<circle cx="8" cy="4" r="2.1"/>${drawStroke('M8 8.6v3.6', 3.2)}
    ${drawStroke('M4 16h2.5l10-9.5H20a2.5 2.5 0 0 1 0 5h-1.5L8.5 21H4a2.5 2.5 0 0 1 0-5Z', 2)}`,
  run: `<circle cx="16" cy="3.8" r="2.1"/>${drawStroke('M13.6 8.4 11 13.4', 3.2)}
    ${drawStroke('M6 10.5 8.5 7.6h5l3 3.9 3.5.3 M11 13.6l4 2.7-1.2 5.2 M10.8 13.6 8.6 17.6H4', 2)}`,
};

/** The side of the square in which the pylon is drawn. */
export const CANVAS_SIZE = 1024;

// Proportions, as fractions of the width of one face.
const EDGE_SLOPE = 0.3;
const CAP_HEIGHT = 0.62;
const STRIPES_HEIGHT = 1.95;

/** The share of each stripe's pitch that is painted; the rest shows the column. */
const STRIPE_FILL = 0.7;

interface PylonOptions {
  topY: number;
  bottomY: number;
  faceWidth: number;
  columnColor: string;
  stripeColors: string[];
}

/** Returns the polygon of a horizontal band of the column, which is seen corner-on from below. */
function getBandPoints(topY: number, bottomY: number, faceWidth: number): string {
  const centerX = CANVAS_SIZE / 2;
  const [leftX, rightX] = [centerX - faceWidth, centerX + faceWidth];
  const drop = faceWidth * EDGE_SLOPE;
  const topEdge = `${leftX},${topY + drop} ${centerX},${topY} ${rightX},${topY + drop}`;
  return `${topEdge} ${rightX},${bottomY + drop} ${centerX},${bottomY} ${leftX},${bottomY + drop}`;
}

function drawStripedColumn({ topY, bottomY, faceWidth, columnColor, stripeColors }: PylonOptions): string {
  const stripePitch = (faceWidth * STRIPES_HEIGHT) / stripeColors.length;
  const stripes = stripeColors.map((color, index) => {
    const stripeY = topY + faceWidth * CAP_HEIGHT + index * stripePitch;
    return `<polygon points="${getBandPoints(stripeY, stripeY + stripePitch * STRIPE_FILL, faceWidth)}" fill="${color}"/>`;
  });
  return `<polygon points="${getBandPoints(topY, bottomY, faceWidth)}" fill="${columnColor}"/>${stripes.join('')}`;
}

/** Cuts `content` off at `bottomY`, so that the column stands on level ground. */
function clipToGround(content: string, bottomY: number): string {
  return `<svg width="${CANVAS_SIZE}" height="${bottomY}">${content}</svg>`;
}

/** Draws the pylon with its right face shaded. */
export function drawPylon(options: PylonOptions): string {
  const { topY, bottomY, faceWidth } = options;
  const shade = `<polygon points="${getBandPoints(topY, bottomY, faceWidth)}" opacity="0.2" clip-path="inset(0 0 0 50%)"/>`;
  return clipToGround(drawStripedColumn(options) + shade, bottomY);
}

/** Draws the pylon in white with transparent stripes, for the icons of which Android uses only the alpha channel. */
export function drawPylonSilhouette(options: Pick<PylonOptions, 'topY' | 'bottomY' | 'faceWidth'>): string {
  // Every second stripe is omitted, so that the others stay distinct at 24 points.
  const stripeColors = ['black', 'white', 'black', 'white', 'black', 'white'];
  const mask = drawStripedColumn({ ...options, columnColor: 'white', stripeColors });
  return clipToGround(
    `<mask id="pylon">${mask}</mask><rect width="100%" height="100%" fill="white" mask="url(#pylon)"/>`,
    options.bottomY
  );
}

import type { OcrLine } from './runs';

export interface Extent {
  width: number;
  height: number;
}

/** The text in one camera frame, whose size is the sensor's. */
export interface TextFrame extends Extent {
  /** The degrees that the frame was turned by to stand upright. */
  rotation: number;
  /** The degrees between the screen's upright and the world's, as when a locked screen is held on its side. */
  screenRotation: number;
  /** In pixels of the upright frame. */
  lines: (Extent & { text: string; centreX: number; centreY: number })[];
}

/** The picture fills `view`, losing its edges, and `guide` is drawn in the middle. Both are in points. */
export interface Framing {
  view: Extent;
  guide: Extent;
}

const turned = ({ width, height }: Extent, degrees: number): Extent =>
  degrees % 180 === 0 ? { width, height } : { width: height, height: width };

/** The lines whose centres are inside the guide, with their boxes as fractions of it. */
export function linesInGuide(frame: TextFrame, framing: Framing): OcrLine[] {
  const picture = turned(frame, frame.rotation);
  const view = turned(framing.view, frame.screenRotation);
  const guide = turned(framing.guide, frame.screenRotation);
  const pointsPerPixel = Math.max(view.width / picture.width, view.height / picture.height);
  const [perPixelX, perPixelY] = [pointsPerPixel / guide.width, pointsPerPixel / guide.height];

  return frame.lines.flatMap(line => {
    const across = (line.centreX - picture.width / 2) * perPixelX;
    const down = (line.centreY - picture.height / 2) * perPixelY;
    const [width, height] = [line.width * perPixelX, line.height * perPixelY];
    return Math.abs(across) <= 0.5 && Math.abs(down) <= 0.5
      ? { text: line.text, x: 0.5 + across - width / 2, y: 0.5 + down - height / 2, width, height }
      : [];
  });
}

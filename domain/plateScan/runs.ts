import { normalisePlate } from '../vehicles/plates';

/** A line of recognised text. Its box is in fractions of the view, from the top left. */
export interface OcrLine {
  text: string;
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Some words in a row that could be a plate. */
export interface Run {
  words: string[];
  text: string;
  score: number;
}

const USUAL_LENGTH = 7;
/** The longest plates have ten characters, and a reading may add one. */
const LONGEST = 11;
/** Bounds the work when the camera is pointed at a page of text. */
const TALLEST_LINES = 12;

const wordsOf = (text: string) =>
  text
    .split(/[^\p{L}\p{M}\p{N}]+/u)
    .map(normalisePlate)
    .filter(Boolean);

const centreX = (line: OcrLine) => line.x + line.width / 2;
const centreY = (line: OcrLine) => line.y + line.height / 2;

/** A plate's number is its tallest text, stands in the middle, is not short, and mostly has a digit. */
function runOf(words: string[], lines: OcrLine[]): Run {
  const text = words.join('');
  const mean = (measure: (line: OcrLine) => number) =>
    lines.reduce((sum, line) => sum + measure(line), 0) / lines.length;
  const centrality = 1 - Math.hypot(mean(centreX) - 0.5, mean(centreY) - 0.5);
  const fullness = Math.min(1, text.length / USUAL_LENGTH);
  return { words, text, score: mean(line => line.height) * centrality * fullness * (/\p{N}/u.test(text) ? 1 : 0.75) };
}

function runsWithin(line: OcrLine): Run[] {
  const words = wordsOf(line.text);
  return words.flatMap((_, start) =>
    words.slice(start, start + LONGEST).map((__, more) => runOf(words.slice(start, start + more + 1), [line])),
  );
}

/** Whether `next` carries on from `line`, beside it or below it. */
function continues(line: OcrLine, next: OcrLine): boolean {
  const [shorter, taller] = [Math.min(line.height, next.height), Math.max(line.height, next.height)];
  const [across, down] = [centreX(next) - centreX(line), centreY(next) - centreY(line)];
  const wider = Math.max(line.width, next.width);
  const beside = Math.abs(down) < shorter / 2 && across > 0 && next.x - (line.x + line.width) < wider;
  const below = down >= shorter / 2 && down < taller * 2 && Math.abs(across) < wider / 2;
  // A prefix beside the number is often smaller. Small print above or below it is a slogan.
  return (beside && shorter >= taller * 0.5) || (below && shorter >= taller * 0.7);
}

/** What a reading's plate could be, the likeliest first. */
export function rankRuns(reading: readonly OcrLine[]): Run[] {
  const lines = [...reading].sort((a, b) => b.height - a.height).slice(0, TALLEST_LINES);
  const joined = lines.flatMap(line =>
    lines.filter(next => continues(line, next)).map(next => runOf(wordsOf(`${line.text} ${next.text}`), [line, next])),
  );
  return [...lines.flatMap(runsWithin), ...joined]
    .filter(({ text }) => text.length > 0 && text.length <= LONGEST)
    .sort((a, b) => b.score - a.score || b.text.length - a.text.length);
}

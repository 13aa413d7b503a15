import { PHOTO_LIMITS } from '@baytill/domain';
import type { PhotoPicker } from '../../../src/devices/PhotoPicker';

const PAINTS = ['#2563EB', '#B91C1C', '#E5E7EB', '#15803D'];

/** A car in a workshop, 400 by 300. */
const scene = (paint: string) => [
  ['#94A3B8', 'M0 0h400v300H0z'],
  ['#CBD5E1', 'M40 30h320v34H40zM40 68h320v34H40zM40 106h320v34H40zM40 144h320v46H40z'],
  ['#475569', 'M0 190h400v110H0z'],
  [paint, 'M36 218v-36q2-14 30-18l44-6 40-42h104l52 44q58 6 60 28v30z'],
  ['#1E293B', 'M128 158l28-33h42v33zM206 125h44l38 33h-82z'],
  ['#111111', 'M80 218a28 28 0 1 0 0-.1zM266 218a28 28 0 1 0 0-.1z'],
  ['#D1D5DB', 'M94 218a14 14 0 1 0 0-.1zM280 218a14 14 0 1 0 0-.1z'],
];

async function jpeg(width: number, height: number, draw: (pen: OffscreenCanvasRenderingContext2D) => void) {
  const scale = PHOTO_LIMITS.longSide / Math.max(width, height);
  const canvas = new OffscreenCanvas(width * scale, height * scale);
  const pen = canvas.getContext('2d')!;
  pen.scale(scale, scale);
  draw(pen);
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.7 }));
}

/** As on a phone, what cannot be shrunk is passed on as it is. */
const shrunk = (file: File) =>
  createImageBitmap(file).then(
    image => jpeg(image.width, image.height, pen => pen.drawImage(image, 0, 0)),
    () => URL.createObjectURL(file),
  );

let taken = 0;

function drawCar(pen: OffscreenCanvasRenderingContext2D): void {
  for (const [colour, outline] of scene(PAINTS[taken++ % PAINTS.length]!)) {
    pen.fillStyle = colour!;
    pen.fill(new Path2D(outline));
  }
}

/** The camera gives a drawing of a car, and the library is the browser's file chooser. */
export const photoPicker: PhotoPicker = {
  take: async () => [await jpeg(400, 300, drawCar)],
  choose: () =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*', multiple: true });
      input.onchange = input.oncancel = () => resolve(Promise.all([...input.files!].map(shrunk)));
      input.click();
    }),
};

import { type CommandContext, newRecord } from '../command';
import type { Change, Photo, Sale, WorkOrder } from '../records';
import { RuleError } from '../RuleError';
import { compareText } from '../search';
import { isOpenOrder } from './status';

export type PhotoStage = Photo['stage'];

export const PHOTO_STAGES: Record<PhotoStage, string> = { check_in: 'At check-in', completion: 'On completion' };

export const PHOTO_LIMITS = {
  /** At check-in, and again on completion. */
  perStage: 30,
  /** The pixels that a picture's longer side is shrunk to. */
  longSide: 1600,
  bytes: 6_000_000,
  /** How much a device keeps of the pictures that the server also has. */
  keptBytes: 200_000_000,
  /** How many photos a device may ask the server about at once. */
  idsPerRequest: 1000,
} as const;

/** How a JPEG and a PNG begin, in base64. */
const SIGNATURES = ['/9j/', 'iVBORw0KGg'];

/** Why a picture, given in base64, cannot be stored, or null if it can. */
export function pictureProblem(picture: string): string | null {
  if (picture.length * 0.75 > PHOTO_LIMITS.bytes) {
    return `A photo is limited to ${PHOTO_LIMITS.bytes / 1_000_000} MB.`;
  }
  return SIGNATURES.some(start => picture.startsWith(start)) ? null : 'A photo must be a JPEG or PNG picture.';
}

export const sortPhotos = (photos: readonly Photo[]) =>
  photos.filter(photo => !photo.deleted).sort((a, b) => compareText(a.createdAt + a.id, b.createdAt + b.id));

/** An order with its invoice, if it has one, and its live photos. */
export interface Album {
  order: WorkOrder;
  sale?: Sale;
  photos: readonly Photo[];
}

/** A quick job is invoiced before the car leaves, so its photos lock only when that day ends. */
export const takesPhotos = ({ order, sale }: Omit<Album, 'photos'>, today: string) =>
  isOpenOrder(order) || sale?.day === today;

function assertTakesPhotos(ctx: CommandContext, album: Album): void {
  if (!takesPhotos(album, ctx.day)) {
    throw new RuleError('This order is closed, so its photos cannot change.');
  }
}

/** `ids` are those that the pictures are filed under. */
export function addPhotos(ctx: CommandContext, album: Album, stage: PhotoStage, ids: readonly string[]): Change[] {
  assertTakesPhotos(ctx, album);
  return ids.map((id, index) => ({
    entity: 'Photo',
    record: {
      ...newRecord(ctx, id),
      orderId: album.order.id,
      stage,
      createdAt: new Date(Date.parse(ctx.now) + index).toISOString(),
    },
  }));
}

export function deletePhoto(ctx: CommandContext, album: Album, id: string): Change[] {
  assertTakesPhotos(ctx, album);
  return album.photos
    .filter(photo => photo.id === id)
    .map(photo => ({ entity: 'Photo', record: { ...photo, deleted: true } }));
}

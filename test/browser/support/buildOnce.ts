import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildPreview } from '../../../dev/stack/previewServer';

/** Builds the preview for all workers, and returns its teardown. */
export default async function buildOnce() {
  const folder = await mkdtemp(path.join(tmpdir(), 'baytill-preview-'));
  await buildPreview(folder);
  process.env.PREVIEW_BUILD = folder;
  return () => rm(folder, { recursive: true });
}

import { batchesOf, can, PHOTO_LIMITS, pictureProblem, recordsOf, RuleError, sortPhotos } from '@baytill/domain';
import pLimit from 'p-limit';
import type { Folder } from '../devices/Folder';
import { type Call, type Http, notOurServer, RequestError } from '../services/http';
import { signedIn, type SyncLink } from './SyncLink';

/** The photos whose picture only this device has, by id. */
export type UnsentPhotos = Record<string, { sending?: boolean; refusal?: string }>;

const pictureFile = (id: string) => `${id}.jpg`;
/** An empty file that stands beside a picture until the server has it. */
const unsentMark = (id: string) => `${id}.unsent`;
const idOf = ({ name }: { name: string }) => name.split('.')[0]!;

/** The server will never take this picture, so sending it again unasked would only use up data. */
const isRefusal = (error: unknown): error is RequestError =>
  error instanceof RequestError && (error.status === 400 || error.status === 413);

/** Tidying must not meet a picture whose record is still being written, even under a later sign-in. */
const filing = pLimit(1);

/** One shop's pictures on this device. They travel apart from the queue, so that no sale waits behind one. */
export class PhotoShelf {
  private unsent: UnsentPhotos = {};
  private checkedEpoch: string | undefined;
  private readonly uploads = pLimit(1);
  private readonly downloads = pLimit(1);

  constructor(
    private readonly link: SyncLink,
    private readonly http: Http,
    private readonly folder: Folder,
    private readonly onChange: (unsent: UnsentPhotos) => void,
  ) {}

  /** Files a picker's pictures, and then has `record` store their records. */
  add(uris: readonly string[], record: (ids: string[]) => Promise<unknown>): Promise<unknown> {
    const file = async (uri: string) => {
      const id = this.link.newId();
      await this.folder.write(unsentMark(id), '');
      await this.folder.adopt(uri, pictureFile(id));
      return { id, problem: pictureProblem(await this.folder.read(pictureFile(id))) };
    };
    return filing(async () => {
      const ids = [];
      let problem;
      for (const uri of uris) {
        const filed = await file(uri);
        problem ??= filed.problem;
        ids.push(...(filed.problem ? [] : [filed.id]));
      }
      ids.forEach(id => this.report(id, {}));
      await record(ids);
      if (problem) {
        throw new RuleError(problem);
      }
    }).finally(() => this.tidy());
  }

  /** An address for an Image. A picture that is not here yet is fetched. */
  async open(id: string): Promise<string> {
    const held = () => this.folder.locate(pictureFile(id));
    const download = async () => {
      const { picture } = await this.call<{ picture: string }>({ url: `/photos/${id}` }, 'picture');
      await this.folder.write(pictureFile(id), picture);
      await this.tidy();
      return (await held())!;
    };
    return (await held()) ?? this.downloads(async () => (await held()) ?? download());
  }

  /** Uploads what waits. Call it after each round of sync, which takes the records there first. */
  async send(): Promise<void> {
    if (this.uploads.pendingCount === 0) {
      await this.uploads(() => this.sendWaiting());
    }
  }

  /** Offers the pictures that the server refused again. */
  retry(): Promise<void> {
    Object.keys(this.unsent).forEach(id => this.unsent[id]!.refusal && this.report(id, {}));
    return this.send();
  }

  /** Finds what is unsent. Removes the files of deleted photos, and the oldest sent ones past the limit. */
  tidy(): Promise<void> {
    return filing(async () => {
      const files = (await this.folder.list()).sort((a, b) => b.savedAt - a.savedAt);
      const records = await this.link.db.read.records(files.map(file => ({ entity: 'Photo', id: idOf(file) })));
      const live = new Set(sortPhotos(recordsOf(records, 'Photo')).map(({ id }) => id));
      const marked = files.filter(file => live.has(idOf(file)) && file.name === unsentMark(idOf(file))).map(idOf);
      this.unsent = Object.fromEntries(marked.reverse().map(id => [id, this.unsent[id] ?? {}]));
      this.onChange(this.unsent);

      let kept = 0;
      for (const file of files.filter(other => !this.unsent[idOf(other)])) {
        if (!live.has(idOf(file)) || (kept += file.bytes) > PHOTO_LIMITS.keptBytes) {
          await this.folder.remove(file.name);
        }
      }
    });
  }

  /** A cashier may not handle photos, but a colleague who is signed in on the same device may. */
  private deskToken(): string | undefined {
    const { user, people = [], shop } = signedIn(this.link);
    return this.link.tokens.get([user, ...people].find(({ role }) => can(role, 'desk', shop))?.id);
  }

  private async sendWaiting(): Promise<void> {
    const { db } = this.link;
    if (!this.deskToken()) {
      return;
    }
    const { epoch } = db.sync;
    if (this.checkedEpoch !== epoch) {
      await this.markLost();
      this.checkedEpoch = epoch;
    }
    const isQueued = (id: string) => db.queue.some(({ ops }) => ops.some(op => op.entityId === id));
    for (const id of Object.keys(this.unsent)) {
      if (this.unsent[id] && !this.unsent[id].refusal && !isQueued(id)) {
        await this.upload(id);
      }
    }
  }

  /** A server that was restored from a backup lacks pictures that it once had. */
  private async markLost(): Promise<void> {
    const held = new Set((await this.folder.list()).map(idOf));
    for (const ids of batchesOf([...held], PHOTO_LIMITS.idsPerRequest)) {
      const asked = { method: 'POST', url: '/photos/missing', data: { ids } };
      for (const id of (await this.call<{ ids: string[] }>(asked, 'ids')).ids) {
        if (!(await this.folder.locate(unsentMark(id)))) {
          await this.folder.write(unsentMark(id), '');
        }
      }
    }
    await this.tidy();
  }

  private async upload(id: string): Promise<void> {
    this.report(id, { sending: true });
    try {
      const picture = await this.folder.read(pictureFile(id));
      await this.call<{ id: string }>({ method: 'PUT', url: `/photos/${id}`, data: { picture } }, 'id');
      await filing(async () => this.unsent[id] && this.folder.remove(unsentMark(id)));
    } catch (error) {
      const stuck = isRefusal(error) || !(error instanceof RequestError);
      this.report(id, { refusal: stuck ? (error as Error).message : undefined });
      // A record that has yet to reach the server holds up no other photo.
      if (!stuck && (error as RequestError).status !== 404) {
        throw error;
      }
    } finally {
      await this.tidy();
    }
  }

  /** A reply counts only if it has `field`. */
  private async call<Reply>(call: Call, field: keyof Reply): Promise<Reply> {
    const reply = await this.http<Reply>({ ...call, token: this.deskToken(), timeout: 120_000 });
    if (!reply?.[field]) {
      throw notOurServer();
    }
    return reply;
  }

  private report(id: string, state: UnsentPhotos[string]): void {
    this.unsent = { ...this.unsent, [id]: state };
    this.onChange(this.unsent);
  }
}

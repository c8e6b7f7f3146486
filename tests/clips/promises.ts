import assert from 'node:assert/strict';
import type Sqlite from 'libsql';
import type { MemoryFiles } from '../support/memoryFiles';

export const CLIP_BYTES = 1000;

/** What the athlete asked for and was told about one attempt. It is kept apart from the app's own state. */
export interface Story {
  id: string;
  userId: string;
  keepIsOn: boolean;
  pressedSave: boolean;
  pressedSaveWithKeep: boolean;
  toldSaved: boolean;
  toldKept: boolean;
  askedToDeleteClip: boolean;
  askedToDeleteResult: boolean;
  lostOutsideTheApp: boolean;
}

/** Clips are named `<id>.mp4`, and their stills `<id>.mp4.<n>.jpg`. */
export const attemptOf = (path: string) => path.split('/')[1].split('.')[0];

/** The model: what the app has promised, checked against the real disk and the real rows. */
export class Promises {
  readonly stories = new Map<string, Story>();
  private readonly selectRows: Sqlite.Statement;

  constructor(
    private readonly disk: MemoryFiles,
    sqlite: Sqlite.Database,
  ) {
    this.selectRows = sqlite.prepare(
      'select id, user_id as userId, clip_name as clipName from drill_results',
    );
  }

  begin(userId: string): Story {
    const story = { id: `a${this.stories.size}`, userId } as Story;
    this.stories.set(story.id, story);
    return story;
  }

  rows() {
    return this.selectRows.all() as { id: string; userId: string; clipName: string | null }[];
  }

  keptPaths() {
    return this.rows().flatMap(({ clipName }) => (clipName ? `kept/${clipName}` : []));
  }

  /** True after every single operation, and so at any instant that the app could be killed. */
  assertNothingLost() {
    const rows = this.rows();
    for (const { id, userId, clipName } of rows) {
      const story = this.stories.get(id);
      assert(story?.pressedSave && story.userId === userId, `${id} was saved without being asked`);
      if (!clipName) continue;
      assert(story.pressedSaveWithKeep && clipName === `${id}.mp4`, `${id} kept a clip without being asked`);
      const whole = this.disk.sizes.get(`kept/${clipName}`) === CLIP_BYTES;
      assert(whole || story.lostOutsideTheApp, `${id} names a clip that is not whole on disk`);
    }
    for (const story of this.stories.values()) {
      const row = rows.find(({ id }) => id === story.id);
      if (story.askedToDeleteResult) continue;
      assert(row || !story.toldSaved, `the saved result ${story.id} was lost`);
      assert(
        row?.clipName || !story.toldKept || story.askedToDeleteClip,
        `the kept clip ${story.id} was lost`,
      );
    }
  }

  /** The files that no saved result names and no screen accounts for. */
  strays(isExcused: (path: string) => boolean = () => false) {
    const kept = this.keptPaths();
    return this.disk.paths().filter((path) => !kept.includes(path) && !isExcused(path));
  }
}

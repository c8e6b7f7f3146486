// The whole drill, with the real models, on painted clips.
import { describe, expect, it } from 'vitest';
import { BallScript, jugglingScript } from '../../../../tests/support/ballScript';
import { byDepth } from '../../../../tests/support/depth';
import { footage, hasFootage } from '../../../../tests/support/footage';
import { ffmpegClip, measureInNode } from '../../../../tests/support/nodeAnalysis';
import { ballDrillPainting } from '../../../../tests/support/paintedBallDrill';
import { paintedClip } from '../../../../tests/support/paintedClip';

const SIZE = { width: 640, height: 360 };
const DRIBBLE = { drill: 'freestyle_dribble', marks: {} } as const;

describe('counting from pixels', () => {
  it('counts pounds, a low dribble and crossovers behind the legs, but not a drop', async () => {
    const script = new BallScript(2).carry(1).dribble(4, 0.5, 0.7).dribble(10, 0.2, 0.2);
    script.dribble(6, 0.45, 0.5, 'behind').carry(0.5, 0.45).dieOut(0.75);
    const outcome = await measureInNode(paintedClip(ballDrillPainting(script, 'basketball', SIZE)), DRIBBLE);
    expect(outcome).toMatchObject({ status: 'ready', value: 20, confidence: 'high' });
  });

  it('finds each streak of a white ball among white shoes', async () => {
    const clip = paintedClip(ballDrillPainting(jugglingScript([4, 9, 3], 2), 'football', SIZE));
    const outcome = await measureInNode(clip, { drill: 'juggles', marks: {} });
    expect(outcome).toMatchObject({
      value: 9,
      details: { streaks: [4, 9, 3].map((touches) => ({ touches })) },
    });
  });

  it('follows the one with the ball, though someone else is nearer the lens', async () => {
    const script = new BallScript(2).carry(1).dribble(12, 0.5, 0.7);
    const painting = ballDrillPainting(script, 'basketball', SIZE, { watcherShare: 0.68 });
    expect(await measureInNode(paintedClip(painting), DRIBBLE)).toMatchObject({ value: 12 });
  });

  it('names what is missing', async () => {
    const onlyWatcher = {
      ...ballDrillPainting(new BallScript(2).carry(1), 'basketball', SIZE),
      paint: () => undefined,
    };
    expect(await measureInNode(paintedClip(onlyWatcher), DRIBBLE)).toMatchObject({ code: 'no_ball' });
    const empty = { ...onlyWatcher, background: (canvas) => canvas.fill(() => [150, 170, 190]) };
    expect(await measureInNode(paintedClip(empty), DRIBBLE)).toMatchObject({ code: 'no_athlete' });
    const black = { ...onlyWatcher, background: undefined };
    expect(await measureInNode(paintedClip(black), DRIBBLE)).toMatchObject({ code: 'too_dark' });
  });

  it.skipIf(byDepth(true, !hasFootage)).each(['dribble-06.mp4', 'juggle-07.mp4'])(
    'counts %s as labelled',
    async (file) => {
      const { path, request, expect: label } = footage(file);
      expect(await measureInNode(ffmpegClip(path), request)).toMatchObject({ value: label.count });
    },
  );
});

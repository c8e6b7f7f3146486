// The whole drill, with the real models, on painted clips.
import { setTimeout } from 'node:timers/promises';
import { describe, expect, it } from 'vitest';
import { BallScript, jugglingScript } from '../../../../tests/support/ballScript';
import { byDepth } from '../../../../tests/support/depth';
import { footage, hasFootage } from '../../../../tests/support/footage';
import { ffmpegClip, loadModel, measureInNode } from '../../../../tests/support/nodeAnalysis';
import { ballDrillPainting } from '../../../../tests/support/paintedBallDrill';
import { paintedClip } from '../../../../tests/support/paintedClip';
import { measureClip } from '../../measureClip';

const SIZE = { width: 480, height: 270 };
const DRIBBLE = { drill: 'freestyle_dribble', marks: {} } as const;

const JUGGLES = { drill: 'juggles', marks: {} } as const;
/** Each of the detector's rows is a person's score, a ball's, and four edges of 11 bins. */
const DETECTOR_ROW = 46;

describe('counting from pixels', () => {
  it('counts pounds, a low dribble and crossovers behind the legs, but not a drop', async () => {
    const script = new BallScript(2).carry(1).dribble(4, 0.5, 0.7).dribble(10, 0.2, 0.2);
    script.dribble(6, 0.45, 0.5, 'behind').carry(0.5, 0.45).dieOut(0.75);
    const outcome = await measureInNode(paintedClip(ballDrillPainting(script, 'basketball', SIZE)), DRIBBLE);
    expect(outcome).toMatchObject({ status: 'ready', value: 20, confidence: 'high' });
  });

  it.skipIf(byDepth(true, false))('finds each streak of a white ball among white shoes', async () => {
    const clip = paintedClip(ballDrillPainting(jugglingScript([4, 9, 3], 2), 'football', SIZE));
    const outcome = await measureInNode(clip, JUGGLES);
    expect(outcome).toMatchObject({
      value: 9,
      details: { streaks: [4, 9, 3].map((touches) => ({ touches })) },
    });
  });

  it('follows the one with the ball, though someone else is nearer the lens', async () => {
    const script = new BallScript(2).carry(1).dribble(6, 0.5, 0.7);
    const painting = ballDrillPainting(script, 'basketball', SIZE, { watcherShare: 0.68 });
    expect(await measureInNode(paintedClip(painting), DRIBBLE)).toMatchObject({ value: 6 });
  });

  it('counts the same through an exposure step and flicker', async () => {
    const script = new BallScript(3).carry(0.5).juggle(1).keepUp(9, 0.3, 0.4).endStreak('catch');
    const painting = ballDrillPainting(script, 'football', SIZE);
    const paint = (canvas, timeSec) => {
      painting.paint(canvas, timeSec);
      const gain = (timeSec > 4.5 ? 0.55 : 1) * (0.94 + 0.06 * Math.sin(20 * Math.PI * timeSec));
      for (let at = 0; at < canvas.pixels.length; at++) canvas.pixels[at] *= gain;
    };
    const outcome = await measureInNode(paintedClip({ ...painting, paint }), JUGGLES);
    expect(outcome).toMatchObject({ value: 10, confidence: 'high' });
  });

  it('finds a ball that the detector cannot see, by its flights', async () => {
    const script = new BallScript(3).carry(0.3).keepUp(8, 1.75, 0.25).endStreak('catch');
    const detector = await loadModel('objectDetector');
    const blindToBalls = async (input) => {
      const [rows] = await detector(input);
      return [rows.map((value, at) => (at % DETECTOR_ROW === 1 ? -20 : value))];
    };
    const outcome = await measureClip(JUGGLES, {
      clip: paintedClip(ballDrillPainting(script, 'football', SIZE)),
      loadModel: async (key) => (key === 'objectDetector' ? blindToBalls : loadModel(key)),
      onProgress: () => undefined,
    });
    expect(outcome.value).toBe(8);
  });

  it('goes on through the frames while it looks for a lost ball, and answers the same however late the look is', async () => {
    const script = new BallScript(2).dribble(8, 0.5, 0.7).carry(6).dribble(4, 0.5, 0.7);
    const painting = ballDrillPainting(script, 'basketball', SIZE);
    let [frames, overlapped] = [0, 0];
    const paint = (canvas, timeSec) => {
      frames++;
      painting.paint(canvas, timeSec);
    };
    const detector = await loadModel('objectDetector');
    const late = async (input) => {
      const [calledAt, outputs] = [frames, await detector(input)];
      await setTimeout(1);
      if (frames > calledAt + 30) overlapped++;
      return outputs;
    };
    const outcome = await measureClip(DRIBBLE, {
      clip: paintedClip({ ...painting, paint }),
      loadModel: async (key) => (key === 'objectDetector' ? late : loadModel(key)),
      onProgress: () => undefined,
    });
    expect(overlapped).toBeGreaterThan(0);
    expect(outcome.value).toBe(12);
    expect(outcome).toEqual(await measureInNode(paintedClip(painting), DRIBBLE));
  });

  it('says so when two balls are dribbled', async () => {
    const script = new BallScript(2).dribble(6, 0.5, 0.7);
    const otherBall = new BallScript(3).carry(0.25, -0.3).dribble(6, 0.5, 0.7);
    const painting = ballDrillPainting(script, 'basketball', SIZE, { otherBall });
    expect(await measureInNode(paintedClip(painting), DRIBBLE)).toMatchObject({ code: 'two_balls' });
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

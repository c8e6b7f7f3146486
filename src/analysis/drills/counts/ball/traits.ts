import { ballnessAt, colourOnRing, COS, roundness, type Scene, SIN } from './discs';
import { type Disc, pixelAt, toFrame, toView, type View } from './view';

/** A patch that changes by this many levels has half moved. */
const FAINT_CHANGE = 12;

/** A disc's mean brightness, blue and red difference, and spread of brightness, in levels. */
export function toneOf({ view, palette: { gain } }: Scene, { x, y, radius }: Disc): number[] {
  let [brightness, squares, blue, red] = [0, 0, 0, 0];
  const count = 2 * COS.length;
  for (let i = 0; i < count; i++) {
    const reach = radius * (i % 2 ? 0.7 : i % 4 ? 0.45 : 0.2);
    const pixel = pixelAt(view, x + reach * COS[i >> 1], y + reach * SIN[i >> 1]);
    brightness += view.y[pixel] / count;
    squares += view.y[pixel] ** 2 / count;
    blue += view.u[pixel] / count;
    red += view.v[pixel] / count;
  }
  return [brightness, blue, red, Math.sqrt(Math.max(0, squares - brightness ** 2))].map(
    (level) => gain * level,
  );
}

/** From 0 to 1: ball colour that carries on out of both sides of the disc, as a limb's does. */
function runsThrough(scene: Scene, { x, y, radius }: Disc): number {
  const at = (k: number, radii: number): number =>
    ballnessAt(scene, pixelAt(scene.view, x + radii * radius * COS[k], y + radii * radius * SIN[k]));
  let most = 0;
  for (let k = 0; k < COS.length / 2; k++) {
    most = Math.max(most, Math.min(at(k, 1.4) + at(k, 1.8), at(k, -1.4) + at(k, -1.8)));
  }
  return most / 510;
}

/** From 0 to 1: how unlike the disc the same spot looks in another view. */
export function changeAt({ view, palette: { gain } }: Scene, disc: Disc, other: View): number {
  const there = toView(other, toFrame(view, disc));
  const scale = view.step / other.step;
  let change = 0;
  for (let k = 0; k < COS.length; k++) {
    const reach = disc.radius * (k % 2 ? 0.8 : 0.4);
    const a = pixelAt(view, disc.x + reach * COS[k], disc.y + reach * SIN[k]);
    const b = pixelAt(other, there.x + scale * reach * COS[k], there.y + scale * reach * SIN[k]);
    const step =
      Math.abs(view.y[a] - other.y[b]) + Math.abs(view.u[a] - other.u[b]) + Math.abs(view.v[a] - other.v[b]);
    change += step / (step + FAINT_CHANGE / gain);
  }
  return change / COS.length;
}

/** What a disc looks like, each from 0 to 1: ball colour within, at the rim and around; a limb; a round outline. */
export function shapeOf(scene: Scene, disc: Disc): number[] {
  return [
    colourOnRing(scene, disc, 0.35),
    colourOnRing(scene, disc, 0.75),
    colourOnRing(scene, disc, 1.35),
    runsThrough(scene, disc),
    roundness(scene, disc),
  ];
}

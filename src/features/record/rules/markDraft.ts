import type { Marks, Point } from '@/analysis/contract';
import { ARC_POINTS } from '@/analysis/marks';
import { clamp, distance } from '@/analysis/maths/geometry';
import { DRILLS, type DrillCode } from '@/lib/drills';
import { MAX_SLANT_RAD, MIN_SPAN_SHARE } from '@/lib/markerLimits';

/**
 * Marks as they are being placed, in fractions of the preview. The preview is upright, has the frame's shape
 * and is recorded as it is shown, so these are also fractions of the upright frame.
 */
export interface MarkDraft {
  /** The two markers or rim ends, then any points along the three-point line. */
  points: Point[];
  noThreePointLine: boolean;
}

export interface PreviewSize {
  width: number;
  height: number;
}

export interface MarkReview {
  /** What to do next, or what is wrong. */
  prompt: string;
  wrong?: boolean;
  /** Present once they can be measured with. */
  marks?: Marks;
}

export const NO_MARKS: MarkDraft = { points: [], noThreePointLine: false };

export const PAIR = 2;

/** In frame widths. Under these, the ball is too small to follow, and the points show no curve. */
const MIN_GAP = { rim: 0.015, line: 0.1 };

/** Drills with marks film in landscape. */
const FRAME: PreviewSize = { width: 16, height: 9 };

/** While the line still takes points, a touch this near to a mark, in screen points, picks it up instead. */
const GRAB_RADIUS = 24;

const READY = 'Hold a mark to magnify it, and drag to adjust.';

const onPreview = ({ x, y }: Point): Point => ({ x: clamp(x, 0, 1), y: clamp(y, 0, 1) });
const widthOf = (points: Point[]): number =>
  Math.max(...points.map(({ x }) => x)) - Math.min(...points.map(({ x }) => x));

export function toScreen({ x, y }: Point, { width, height }: PreviewSize): Point {
  return { x: x * width, y: y * height };
}

function capacity(drill: DrillCode, draft: MarkDraft): number {
  return DRILLS[drill].marks === 'rimAndArc' && !draft.noThreePointLine ? PAIR + ARC_POINTS.max : PAIR;
}

/** A touch places the next mark, or picks up the nearest one. Returns the mark that it now holds. */
export function touchPreview(
  drill: DrillCode,
  draft: MarkDraft,
  touch: Point,
  size: PreviewSize,
): { draft: MarkDraft; index: number } {
  const gaps = draft.points.map((point) => distance(toScreen(point, size), touch));
  const nearest = Math.min(...gaps);
  // The rim's ends can be closer together than a thumb is wide, so the pair is placed before any is grabbed.
  const places = gaps.length < PAIR || (gaps.length < capacity(drill, draft) && nearest > GRAB_RADIUS);
  if (!places) return { draft, index: gaps.indexOf(nearest) };
  const placed = onPreview({ x: touch.x / size.width, y: touch.y / size.height });
  return { draft: { ...draft, points: [...draft.points, placed] }, index: gaps.length };
}

/** Moves one mark by a distance in screen points, as far as the preview's edge. */
export function moveMark(draft: MarkDraft, index: number, by: Point, size: PreviewSize): MarkDraft {
  const moved = ({ x, y }: Point): Point =>
    onPreview({ x: x + by.x / size.width, y: y + by.y / size.height });
  return { ...draft, points: draft.points.map((point, at) => (at === index ? moved(point) : point)) };
}

/** Takes back the last thing that was marked or declared. */
export function undoMark(draft: MarkDraft): MarkDraft {
  return {
    points: draft.noThreePointLine ? draft.points : draft.points.slice(0, -1),
    noThreePointLine: false,
  };
}

export function withoutThreePointLine(draft: MarkDraft): MarkDraft {
  return { points: draft.points.slice(0, PAIR), noThreePointLine: true };
}

/** The draft that gives these marks. */
export function draftOf(drill: DrillCode, { markers, rim, arc }: Marks): MarkDraft {
  return {
    points: [...(markers ?? rim ?? []), ...(arc ?? [])],
    noThreePointLine: DRILLS[drill].marks === 'rimAndArc' && !arc,
  };
}

export function markName(drill: DrillCode, index: number): string {
  if (index >= PAIR) return `Line ${index - PAIR + 1}`;
  return DRILLS[drill].markers?.[index].name ?? `Rim ${index + 1}`;
}

function reviewMarkers(drill: DrillCode, points: Point[]): MarkReview {
  const next = DRILLS[drill].markers?.[points.length];
  if (next) return { prompt: `Tap the foot of ${next.target}.` };
  if (widthOf(points) < MIN_SPAN_SHARE) {
    return { prompt: 'The markers are too close together. Film from the side, or move nearer.', wrong: true };
  }
  const [a, b] = points.map((point) => toScreen(point, FRAME));
  if (Math.abs(Math.atan((b.y - a.y) / (b.x - a.x))) > MAX_SLANT_RAD) {
    return { prompt: 'The markers are on a slant. Face the course squarely, from its middle.', wrong: true };
  }
  return { prompt: READY, marks: { markers: [points[0], points[1]] } };
}

function reviewRim(ends: Point[]): MarkReview {
  if (ends.length < PAIR) return { prompt: `Tap ${['one end', 'the other end'][ends.length]} of the rim.` };
  if (widthOf(ends) < MIN_GAP.rim) {
    return { prompt: 'The rim’s ends are too close together. Drag them apart, or move nearer.', wrong: true };
  }
  const [left, right] = [...ends].sort((a, b) => a.x - b.x);
  return { prompt: READY, marks: { rim: [left, right] } };
}

function reviewLine(rim: Marks, arc: Point[]): MarkReview {
  const { min, max } = ARC_POINTS;
  if (arc.length < min)
    return { prompt: `Tap ${min} to ${max} points along the three-point line, end to end.` };
  if (widthOf(arc) < MIN_GAP.line) {
    return { prompt: 'The points are too close together. Spread them along the line.', wrong: true };
  }
  return {
    prompt: arc.length < max ? 'Add more points along the line, or hold one to adjust it.' : READY,
    marks: { ...rim, arc },
  };
}

export function reviewMarks(drill: DrillCode, { points, noThreePointLine }: MarkDraft): MarkReview {
  const needs = DRILLS[drill].marks;
  if (needs === 'none')
    return { prompt: 'Prop the phone so that you will stand between the lines.', marks: {} };
  if (needs === 'markers') return reviewMarkers(drill, points);
  const rim = reviewRim(points.slice(0, PAIR));
  return needs === 'rim' || noThreePointLine || !rim.marks ? rim : reviewLine(rim.marks, points.slice(PAIR));
}

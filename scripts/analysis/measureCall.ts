import { parseArgs } from 'node:util';
import type { AnalysisRequest, Marks, Point } from '@/analysis/contract';
import { marksProblem } from '@/analysis/marks';
import { DRILL_CODES } from '@/lib/drills';

export const USAGE = `Usage: npm run -s measure -- CLIP --drill CODE [--markers=x,y,x,y] [--rim=x,y,x,y] [--arc=x,y,x,y,...] [--json]
Drills: ${DRILL_CODES.join(', ')}
Marks are fractions (0 to 1) of the upright frame.`;

export interface MeasureCall {
  clipPath: string;
  request: AnalysisRequest;
  json: boolean;
}

function parsePoints(option: string, text: string | undefined): Point[] | undefined {
  if (text === undefined) return undefined;
  const numbers = text.split(',').map((part) => (part.trim() === '' ? NaN : Number(part)));
  if (numbers.some(Number.isNaN) || numbers.length % 2 !== 0) {
    throw new Error(`--${option} takes x,y pairs with decimal points, such as 0.25,0.6,0.75,0.6.`);
  }
  return numbers.flatMap((x, i) => (i % 2 === 0 ? [{ x, y: numbers[i + 1] }] : []));
}

function parsePair(option: string, text: string | undefined): [Point, Point] | undefined {
  const points = parsePoints(option, text);
  if (points && points.length !== 2) {
    throw new Error(`--${option} takes two points: four numbers with decimal points, not decimal commas.`);
  }
  return points && [points[0], points[1]];
}

/** Throws an error that says what is wrong with the call. */
export function parseMeasureCall(args: string[]): MeasureCall {
  const text = { type: 'string' } as const;
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { drill: text, markers: text, rim: text, arc: text, json: { type: 'boolean', default: false } },
  });
  if (positionals.length !== 1) throw new Error('Name one clip.');
  if (values.drill === undefined) throw new Error('Name the drill with --drill.');
  const drill = DRILL_CODES.find((code) => code === values.drill?.trim().toLowerCase());
  if (!drill) throw new Error(`There is no drill called "${values.drill}".`);

  const marks: Marks = {
    markers: parsePair('markers', values.markers),
    rim: parsePair('rim', values.rim),
    arc: parsePoints('arc', values.arc),
  };
  const problem = marksProblem(drill, marks);
  if (problem) throw new Error(problem);
  return { clipPath: positionals[0], request: { drill, marks }, json: values.json };
}

import { accessSync, constants, statSync } from 'node:fs';
import { resolve } from 'node:path';
import type { Outcome } from '@/analysis/contract';
import { CANNOT_DECODE, OTHER_CONTAINER } from '@/analysis/frames/codecName';
import { DRILLS } from '@/lib/drills';
import { prepareAnalysisAssets } from './assets';
import { chromiumHost, launchChromium, runTask } from './chromiumHost';
import { type MeasureCall, parseMeasureCall, USAGE } from './measureCall';

const EXIT = { ready: 0, failed: 1, wrongCall: 2 };
const UNIT_SUFFIX = { inches: ' in', seconds: ' s', percent: '%', count: '' };
const UNIT_DECIMALS = { inches: 1, seconds: 2, percent: 1, count: 0 };

function isReadableFile(path: string): boolean {
  try {
    accessSync(path, constants.R_OK);
    return statSync(path).isFile();
  } catch {
    return false;
  }
}

function progressPrinter(): (fraction: number) => void {
  let shownTenths = 0;
  return (fraction) => {
    const tenths = Math.floor(fraction * 10);
    if (tenths > shownTenths) console.error(`Analyzing ${tenths * 10}%`);
    shownTenths = tenths;
  };
}

/** Keeps each frame's own time, which ffmpeg would otherwise round to a constant rate. */
const CONVERSION_ADVICE =
  'Convert it first: ffmpeg -i CLIP -an -c:v libx264 -crf 18 -pix_fmt yuv420p -fps_mode passthrough -enc_time_base 1/90000 converted.mp4';

function withAdvice(outcome: Outcome): Outcome {
  if (outcome.status !== 'failed') return outcome;
  const isConvertible = [CANNOT_DECODE, OTHER_CONTAINER].some((cause) => outcome.reason.startsWith(cause));
  return isConvertible ? { ...outcome, reason: `${outcome.reason} ${CONVERSION_ADVICE}` } : outcome;
}

async function measure({ clipPath, request }: MeasureCall): Promise<Outcome> {
  // npm runs scripts from the project's root, and keeps the caller's folder here.
  const path = resolve(process.env.INIT_CWD ?? '', clipPath);
  if (!isReadableFile(path)) {
    return { status: 'failed', code: 'unreadable', reason: `There is no readable file at ${path}.` };
  }
  await prepareAnalysisAssets();
  const browser = await launchChromium();
  try {
    return await runTask(chromiumHost(browser, path), request, { onProgress: progressPrinter() });
  } finally {
    await browser.close();
  }
}

function describe(outcome: Outcome, { request }: MeasureCall): string {
  if (outcome.status === 'failed') return `Not measured: ${outcome.reason}`;
  const { name, unit } = DRILLS[request.drill];
  const { finding, advice = '' } = outcome.details.weakest;
  const value = outcome.value.toFixed(UNIT_DECIMALS[unit]) + UNIT_SUFFIX[unit];
  return `${name}: ${value}, ${outcome.confidence} confidence\n${finding} ${advice}`.trim();
}

async function main(): Promise<number> {
  const call = parseMeasureCall(process.argv.slice(2));
  const outcome = withAdvice(await measure(call));
  console.log(call.json ? JSON.stringify(outcome) : describe(outcome, call));
  return EXIT[outcome.status];
}

main().then(
  (code) => (process.exitCode = code),
  (error: Error) => {
    console.error(`${error.message}\n\n${USAGE}`);
    process.exitCode = EXIT.wrongCall;
  },
);

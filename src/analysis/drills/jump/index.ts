import { greatest, max } from 'd3-array';
import { jumpHeightIn } from '@/lib/jumpHeight';
import { type Evidence, measured } from '../../evidence';
import { lerp, roundTo } from '../../maths/geometry';
import type { Drill, DrillContext } from '../types';
import { findArcs } from './arcs';
import { type Company, companyAgain, companyAt, explainNoJump, rivalryOf } from './company';
import { CLEAR_JUMP, doubtsAbout } from './confidence';
import { examine, flightSecOf, type Jump } from './examine';
import { excerptsOf } from './excerpt';
import { scanMotion } from './motion';
import { type Miss, refusalFor } from './refusals';

/** The scan's share of the time, for the progress bar. */
const SCAN_SHARE = 0.5;
/** Someone who stands out this much more than the jumper is the athlete, and the jumper a bystander. */
const BYSTANDER_RIVALRY = 1.3;

const UNSURE_WHO: Evidence = {
  confidence: 'low',
  finding: 'Someone else stood out more than the person who jumped.',
  advice: 'Stand in the middle of the picture, with other people out of view.',
};

/** A jump that was missed for one of these reasons may have been the best. */
const UNSEEN: Miss[] = ['feet_hidden', 'cut_off', 'unclear_feet'];
const JUMP_MISSED: Evidence = {
  confidence: 'medium',
  finding: 'One of your jumps could not be measured, and may have been higher.',
  advice: 'Keep your feet in view for every jump, and keep recording until you have landed.',
};

type SeenJump = Jump & { rivalry: number };

const isOwn = ({ rivalry }: SeenJump): boolean => rivalry <= 1;

async function findJumps(context: DrillContext): Promise<{ jumps: SeenJump[]; misses: Miss[] }> {
  const { clip, people, loadModel, onProgress } = context;
  // The scan mostly waits for the decoder, so the models load meanwhile.
  const [motion] = await Promise.all([
    scanMotion(clip, (done) => onProgress(done * SCAN_SHARE)),
    loadModel('objectDetector'),
    loadModel('poseFull'),
  ]);
  const arcs = findArcs(motion, clip);
  const jumps: SeenJump[] = [];
  const misses: Miss[] = [];
  let own: Company | undefined;
  for await (const excerpt of excerptsOf(clip, arcs, (done) => onProgress(lerp(SCAN_SHARE, 1, done)))) {
    const company = (own && companyAgain(own, excerpt.arc)) ?? (await companyAt(context, excerpt));
    const found = await examine(people, excerpt, company.mover, max(jumps.filter(isOwn), flightSecOf) ?? 0);
    if (typeof found === 'string') misses.push(found);
    else if (found) {
      const jump = { ...found, rivalry: rivalryOf(company, found, clip.width) };
      if (jump.rivalry > BYSTANDER_RIVALRY) misses.push('bystander');
      else jumps.push(jump);
      if (isOwn(jump)) own ??= company;
    }
  }
  return { jumps: jumps.some(isOwn) ? jumps.filter(isOwn) : jumps, misses };
}

export const measureJump: Drill<'vertical_jump'> = async (context) => {
  const { jumps, misses } = await findJumps(context);
  const best = greatest(jumps, flightSecOf);
  if (!best?.quality) throw refusalFor(await explainNoJump(context, misses));
  const findings = {
    jumps: jumps.map(({ takeoffSec, landingSec }) => ({
      takeoffSec: roundTo(takeoffSec, 3),
      landingSec: roundTo(landingSec, 3),
    })),
    highlightSec: roundTo((best.takeoffSec + best.landingSec) / 2, 3),
  };
  const doubts = doubtsAbout(best.quality);
  if (!isOwn(best)) doubts.push(UNSURE_WHO);
  if (misses.some((miss) => UNSEEN.includes(miss))) doubts.push(JUMP_MISSED);
  return measured<'vertical_jump'>(jumpHeightIn(flightSecOf(best)), findings, [CLEAR_JUMP, ...doubts]);
};

import { Refusal } from '../../refusal';

/** Most telling first: when a clip has several, the first one listed is the one reported. */
const REASONS = {
  not_free_flight:
    'The time in the air doesn’t fit a real jump. Film at normal speed, and don’t hold on to anything.',
  uneven_landing: 'You landed on a different level. Take off and land on the same spot of flat floor.',
  feet_hidden: 'Your feet were out of view. Move the phone back until it sees your whole body and the floor.',
  cut_off: 'The video missed the take-off or the landing. Keep recording until you have landed.',
  unclear_feet:
    'Your feet were too hard to see. Try brighter light, with the phone closer and propped still.',
  bystander: 'Only someone in the background jumped. Stand in the middle of the picture and jump.',
  too_small: 'That hop was too small to measure. Jump as high as you can.',
  too_few_frames: 'The video is too choppy to time a jump. Film in brighter light, and close other apps.',
  too_far:
    'You were too small in the picture. Move the phone closer, until you fill about half of its height.',
  no_jump: 'No jump was found. Keep your whole body in view, and jump straight up off both feet.',
  no_athlete: 'Nobody was in view. Prop the phone where it sees your whole body and the floor.',
};

/** Why something that moved like a jump, or a whole clip, gave no height. */
export type JumpMiss = keyof typeof REASONS;

export function refusalFor(misses: JumpMiss[]): Refusal {
  const code = (Object.keys(REASONS) as JumpMiss[]).find((miss) => misses.includes(miss)) ?? 'no_jump';
  return new Refusal(code, REASONS[code]);
}

import { Refusal } from '../../refusal';

const REASONS = {
  markers_too_close: 'The markers are too close together. Move the phone nearer and place them again.',
  not_side_on: 'The phone was not side-on to the run. Set it level and square to the cones.',
  no_athlete: 'No athlete was found. Keep your whole body in view, in good light.',
  not_at_start: 'You were not at the start line when you set off. Start right at the line.',
  no_still_start: 'No still start was seen. Hold still at the line for a second, then go.',
  finish_not_reached: 'You were not seen crossing the finish. Run all the way through the line.',
  not_alone: 'Someone ran beside you, and your run could not be told from theirs. Run one at a time.',
  short_turn: 'You turned before the line. Reach both outer lines before you turn.',
  marker_off_cone: 'A marker is not on its cone. Move each marker to the foot of its cone.',
  implausible_time:
    'That time is too fast or too slow for this run. Measure the gap between the cones again.',
} as const;

export type RunRefusalCode = keyof typeof REASONS;

export const refusal = (code: RunRefusalCode): Refusal => new Refusal(code, REASONS[code]);

import type { Drill } from '../types';
import { countDribbles } from './dribble';
import { followBall } from './followBall';
import { countJuggles } from './juggles';

export const freestyleDribble: Drill<'freestyle_dribble'> = async (context) =>
  countDribbles(await followBall(context));

export const juggles: Drill<'juggles'> = async (context) => countJuggles(await followBall(context));

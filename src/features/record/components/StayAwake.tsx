import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState, type ReactElement } from 'react';
import type { Stage } from '../flow/state';

/** Longer than a rest between sprints. After it the phone has probably been forgotten, with its camera or a replay running. */
export const LONGEST_REST_MS = 10 * 60_000;

/** These end by themselves. The other steps wait for the athlete. */
const WORKING: Stage['step'][] = ['countdown', 'recording', 'analysing'];

function Awake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** A phone that locks has to be picked up, and its marks then no longer fit. */
export function StayAwake({ step }: Pick<Stage, 'step'>): ReactElement | null {
  const [forgottenAt, setForgottenAt] = useState<Stage['step']>();
  if (forgottenAt && forgottenAt !== step) setForgottenAt(undefined);
  useEffect(() => {
    if (WORKING.includes(step)) return;
    const timer = setTimeout(() => setForgottenAt(step), LONGEST_REST_MS);
    return () => clearTimeout(timer);
  }, [step]);
  return forgottenAt ? null : <Awake />;
}

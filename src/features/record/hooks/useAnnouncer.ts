import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { Comparison } from '@/features/progress/rules/bests';
import { useUnits } from '@/features/settings/hooks/UnitsContext';
import {
  announceAloud,
  findOfflineVoice,
  type Announcement,
  type OfflineVoice,
} from '@/services/speech/voice';
import type { RecordState } from '../flow/state';
import { interruptionAloud, refusalAloud, resultAloud } from '../rules/announcement';

/** `about` is the outcome or the interruption, which stays the same object for as long as it is on screen. */
type News = { about: object; announcement?: Announcement } | undefined;

function useNews({ setup, stage }: RecordState, comparison?: Comparison | null): News {
  const { units } = useUnits();
  if (stage.step === 'result' && comparison !== undefined) {
    return { about: stage.measurement, announcement: resultAloud(setup.drill, stage, comparison, units) };
  }
  if (stage.step === 'failed') {
    return { about: stage.failure, announcement: refusalAloud(stage.failure.reason, stage.take) };
  }
  if (stage.step !== 'framing' || !stage.interruption) return undefined;
  return { about: stage, announcement: interruptionAloud(stage.interruption) };
}

/** Says each outcome once, and stops when the athlete moves on. */
export function useAnnouncer(state: RecordState, speaks: boolean, comparison?: Comparison | null): void {
  const [voice, setVoice] = useState<OfflineVoice>();
  useEffect(() => {
    if (speaks) void findOfflineVoice().then(setVoice);
  }, [speaks]);

  const news = useNews(state, comparison);
  const told = useRef<object>(undefined);
  const tell = useEffectEvent(() => {
    if (!news?.announcement || told.current === news.about) return undefined;
    told.current = news.about;
    return announceAloud(news.announcement, speaks ? voice : undefined);
  });
  useEffect(() => tell(), [news?.about]);
}

import type { ReactElement } from 'react';
import { SettingsRow } from '@/components/common/SettingsRow';
import { Segments } from '@/components/ui/segments';
import { Switch } from '@/components/ui/switch';
import { Text } from '@/components/ui/text';
import { useFilmingChoices } from '../hooks/useFilmingChoices';
import { COUNTDOWNS_SEC } from '../rules/filmingChoices';

const COUNTDOWN_OPTIONS = COUNTDOWNS_SEC.map((value) => ({ value, label: `${value} s` }));

export function FilmingRows(): ReactElement | null {
  const filming = useFilmingChoices();
  if (!filming) return null;
  return (
    <>
      <SettingsRow label="Countdown">
        <Segments
          label="Countdown"
          options={COUNTDOWN_OPTIONS}
          value={filming.countdownSec}
          onChange={(countdownSec) => filming.choose({ countdownSec })}
        />
      </SettingsRow>
      <SettingsRow
        label="Speak results"
        help="When off, or with no offline voice, rising notes mean a result and falling notes mean none"
      >
        <Switch
          label="Speak results"
          checked={filming.speaks}
          onCheckedChange={(speaks) => filming.choose({ speaks })}
        />
      </SettingsRow>
      {filming.problem && <Text variant="error">{filming.problem}</Text>}
    </>
  );
}

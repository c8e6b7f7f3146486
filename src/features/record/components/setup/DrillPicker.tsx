import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DRILL_CODES, DRILLS, type DrillCode, type DrillSport } from '@/lib/drills';
import { Segments } from '@/components/ui/segments';
import { Select } from '@/components/ui/select';

const SPORTS = [
  { value: 'combine', label: 'Combine' },
  { value: 'basketball', label: 'Basketball' },
  { value: 'football', label: 'Football' },
] as const;

const drillsOf = (sport: DrillSport): DrillCode[] =>
  DRILL_CODES.filter((code) => DRILLS[code].sport === sport);

interface DrillPickerProps {
  drill: DrillCode;
  onChange: (drill: DrillCode) => void;
}

export function DrillPicker({ drill, onChange }: DrillPickerProps): ReactElement {
  const { sport } = DRILLS[drill];
  return (
    <View className="gap-3">
      <Segments
        role="tab"
        label="Sport"
        options={SPORTS}
        value={sport}
        onChange={(chosen) => chosen !== sport && onChange(drillsOf(chosen)[0])}
      />
      {/* A fresh picker per sport, because a native one reports a choice when its items are replaced. */}
      <Select
        key={sport}
        label="Drill"
        options={drillsOf(sport).map((code) => ({ value: code, label: DRILLS[code].name }))}
        value={drill}
        onChange={onChange}
      />
    </View>
  );
}

import type { LucideIcon } from 'lucide-react-native';
import Equal from 'lucide-react-native/icons/equal';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EstimateNotice } from '@/components/common/EstimateNotice';
import { Button } from '@/components/ui/button';
import { Pill } from '@/components/ui/pill';
import { DoubtPill } from '@/features/progress/components/AttemptValue';
import { DrillValue } from '@/features/progress/components/DrillValue';
import { Findings } from '@/features/progress/components/Findings';
import { isTrusted, type Comparison } from '@/features/progress/rules/bests';
import { CONFIDENCE_LABELS } from '@/features/progress/rules/confidenceLabels';
import { scoreOf } from '@/features/progress/rules/score';
import { useLargeText } from '@/lib/react/useLargeText';
import type { Reviewing } from '../../flow/state';
import { Decision } from './Decision';
import { ReviewPage, type ReviewProps } from './ReviewPage';

const STANDINGS: Record<
  Comparison['standing'],
  { variant: 'gain' | 'plain' | 'outline'; icon?: LucideIcon }
> = {
  first: { variant: 'gain', icon: Trophy },
  newBest: { variant: 'gain', icon: Trophy },
  level: { variant: 'plain', icon: Equal },
  behind: { variant: 'plain' },
  barred: { variant: 'outline' },
};

interface ResultScreenProps extends ReviewProps<Reviewing> {
  comparison?: Comparison | null;
  onRetake: () => void;
}

export function ResultScreen({ comparison, onRetake, ...review }: ResultScreenProps): ReactElement {
  const { drill, stage, send } = review;
  const { value, confidence, details } = stage.measurement;
  const score = scoreOf(stage.measurement);
  const largeText = useLargeText();
  return (
    <ReviewPage
      {...review}
      aside={
        <Button
          label="Retake"
          icon={RotateCcw}
          iconOnly={largeText}
          variant="ghost"
          className="px-3"
          disabled={stage.save === 'saving'}
          onPress={onRetake}
        />
      }
      headline={
        <View className="gap-2">
          <DrillValue drill={drill} value={value} details={details} />
          <View className="-mt-1 min-h-6 flex-row flex-wrap gap-1.5">
            {/* The card that says why is often out of sight. */}
            {isTrusted(score) && <Pill label={CONFIDENCE_LABELS[confidence]} />}
            <DoubtPill score={score} />
            {comparison && <Pill label={comparison.message} {...STANDINGS[comparison.standing]} />}
          </View>
          <EstimateNotice />
        </View>
      }
      footer={<Decision stage={stage} send={send} />}
    >
      <Findings drill={drill} value={value} confidence={confidence} details={details} />
    </ReviewPage>
  );
}

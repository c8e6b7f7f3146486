import type { ReactElement } from 'react';
import { EstimateNotice } from '@/components/common/EstimateNotice';
import { Screen } from '@/components/common/Screen';
import { WhenRead } from '@/components/common/WhenRead';
import { DeleteAttemptButton } from '@/features/clips/components/DeleteAttemptButton';
import { KeptClipCard } from '@/features/clips/components/KeptClipCard';
import { AttemptHeading } from '@/features/progress/components/AttemptHeading';
import { Findings } from '@/features/progress/components/Findings';
import { useResult } from '@/features/progress/hooks/useProgress';
import type { ScreenProps } from '../navigation/routes';

export function AttemptScreen({ navigation, route }: ScreenProps<'Attempt'>): ReactElement {
  return (
    <Screen>
      <WhenRead query={useResult(route.params.id)}>
        {(result) =>
          result && (
            <>
              <AttemptHeading result={result} />
              <KeptClipCard result={result} />
              <Findings
                drill={result.drillCode}
                value={result.value}
                confidence={result.confidence}
                details={result.details}
              />
              <EstimateNotice />
              <DeleteAttemptButton result={result} onDeleted={() => navigation.goBack()} />
            </>
          )
        }
      </WhenRead>
    </Screen>
  );
}

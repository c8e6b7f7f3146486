import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/common/Screen';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';

const PROBLEMS = {
  openElsewhere: {
    title: 'Already open in another tab',
    help: 'Your records can be open in one tab at a time. Carry on in the other tab, or close it and try again here.',
  },
  failed: {
    title: 'Your records could not be opened',
    help: 'Nothing was deleted. Check that the phone has free space and that the app is up to date, then try again. Do not uninstall the app: that would erase your history.',
  },
  crashed: {
    title: 'Something went wrong',
    help: 'Your saved results and logs are untouched. Try again, and if this keeps happening, close the app and open it again.',
  },
};

interface ProblemScreenProps {
  problem: keyof typeof PROBLEMS;
  onRetry: () => void;
}

export function ProblemScreen({ problem, onRetry }: ProblemScreenProps): ReactElement {
  return (
    <Screen frame="bare" footer={<Button label="Try again" onPress={() => onRetry()} />}>
      <View className="grow justify-center gap-3">
        <Text variant="title">{PROBLEMS[problem].title}</Text>
        <Text className="text-ink-faint">{PROBLEMS[problem].help}</Text>
      </View>
    </Screen>
  );
}

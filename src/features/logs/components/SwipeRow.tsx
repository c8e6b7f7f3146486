import { useRecyclingState } from '@shopify/flash-list';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { RowCard } from '@/components/common/RowCard';
import { Button } from '@/components/ui/button';

interface SwipeRowProps {
  /** The list reuses a row for other entries, and each must start closed. */
  id: number;
  onPress: () => void;
  onEdit: () => void;
  onDelete: () => void;
  children: ReactNode;
}

/** A row that slides left to show Edit and Delete. Without a swipe, both are on the screen that a tap opens. */
export function SwipeRow({ id, onPress, onEdit, onDelete, children }: SwipeRowProps): ReactElement {
  const swipeable = useRef<SwipeableMethods>(null);
  const [revealed, setRevealed] = useRecyclingState(false, [id]);
  useLayoutEffect(() => swipeable.current?.reset(), [id]);
  const closeThen = (action: () => void): void => {
    swipeable.current?.close();
    action();
  };

  // The buttons exist only while they show, so that a screen reader or the Tab key never lands on a hidden one.
  const actions = (): ReactElement => (
    <View className="w-36 flex-row gap-2 pl-2">
      {revealed && (
        <>
          <Button
            label="Edit"
            icon={Pencil}
            iconOnly
            variant="secondary"
            className="flex-1"
            onPress={() => closeThen(onEdit)}
          />
          <Button
            label="Delete"
            icon={Trash}
            iconOnly
            variant="destructive"
            className="flex-1"
            onPress={() => closeThen(onDelete)}
          />
        </>
      )}
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={actions}
      onSwipeableOpenStartDrag={() => setRevealed(true)}
      onSwipeableClose={() => setRevealed(false)}
    >
      {/* A browser follows a drag with a click, which must not open the entry. */}
      <RowCard onPress={() => revealed || onPress()}>{children}</RowCard>
    </Swipeable>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { Text } from '@/components/ui/text';
import { OutlinedPath } from '@/features/clips/components/OutlinedPath';
import type { PreviewSize } from '../../rules/markDraft';

/** Shares of the picture's height. Over the head is half a body: room for the highest jump, or a ball. */
const GUIDES = [
  { name: 'Head below here', at: 0.3 },
  { name: 'Floor here', at: 0.88 },
];

/** Where a standing athlete belongs in the picture. */
export function BodyGuides({ size }: { size: PreviewSize }): ReactElement {
  return (
    <View pointerEvents="none" className="absolute inset-0">
      <Svg {...size}>
        <OutlinedPath dashed d={GUIDES.map(({ at }) => `M0 ${at * size.height}H${size.width}`).join('')} />
      </Svg>
      {GUIDES.map(({ name, at }) => (
        <View
          key={name}
          className="absolute left-2 mb-1 rounded-md bg-black/70 px-1.5 py-0.5"
          style={{ bottom: (1 - at) * size.height }}
        >
          <Text variant="overline" maxFontSizeMultiplier={1.2} className="text-white">
            {name}
          </Text>
        </View>
      ))}
    </View>
  );
}

import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/button';

/** The header of every stack. */
export function stackOptions({
  navigation,
}: {
  navigation: { goBack: () => void };
}): NativeStackNavigationOptions {
  return {
    headerShadowVisible: false,
    headerBackButtonDisplayMode: 'minimal',
    // Screen readers would otherwise say the name of the route below.
    headerBackTitle: 'Back',
    // The stock web button is 30 points wide, which is too small for a thumb.
    ...(Platform.OS === 'web' && {
      headerLeft: ({ canGoBack }) =>
        canGoBack && (
          <Button
            label="Go back"
            icon={ArrowLeft}
            iconOnly
            variant="ghost"
            className="ml-1.5"
            onPress={() => navigation.goBack()}
          />
        ),
    }),
  };
}

import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/button';

/** For a screen that draws a large title of its own. */
export const TITLE_IN_PAGE: NativeStackNavigationOptions = { title: '', headerTitle: () => null };

/** The header of every stack. */
export function stackOptions({
  navigation,
}: {
  navigation: { goBack: () => void };
}): NativeStackNavigationOptions {
  return {
    headerShadowVisible: false,
    headerTitleAlign: 'center',
    headerTitleStyle: { fontSize: 17 },
    headerBackButtonDisplayMode: 'minimal',
    // Screen readers would otherwise say the name of the route below.
    headerBackTitle: 'Back',
    // The stock web button is 30 points wide, which is too small for a thumb.
    ...(Platform.OS === 'web' && {
      headerLeft: ({ canGoBack }) =>
        canGoBack && (
          <Button
            label="Go back"
            icon={ChevronLeft}
            iconOnly
            variant="ghost"
            className="ml-1.5"
            onPress={() => navigation.goBack()}
          />
        ),
    }),
  };
}

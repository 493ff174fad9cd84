import regular from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import semiBold from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';
import extraBold from '@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf';
import mono from '@expo-google-fonts/jetbrains-mono/700Bold/JetBrainsMono_700Bold.ttf';

export const fontFiles = {
  'Inter-Regular': regular,
  'Inter-SemiBold': semiBold,
  'Inter-ExtraBold': extraBold,
  'JetBrainsMono-Bold': mono,
};

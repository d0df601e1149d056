import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { useThemeName } from '@/contexts/SettingsContext';
import { ScanQueueRunner } from '../scan/ScanQueueRunner';
import { DialogHost, useColors } from '../ui';
import { ToastHost } from '../ui/ToastHost';
import { renderScreenBoundary } from './ScreenBoundary';

// On iOS, swiping back from anywhere but the edge would compete with dragging a model or a photo.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function RootNavigator(): ReactElement {
  const isDark = useThemeName() === 'dark';
  const { background } = useColors();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);
  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <View testID="app" style={{ flex: 1, overflow: 'hidden' }}>
        <BottomSheetModalProvider>
          <Stack screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenBoundary} />
        </BottomSheetModalProvider>
        <ScanQueueRunner />
        <ToastHost />
        <DialogHost />
      </View>
    </ThemeProvider>
  );
}

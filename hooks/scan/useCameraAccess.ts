import { useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

export type CameraAccess = {
  status: 'loading' | 'undetermined' | 'granted' | 'denied' | 'failed';
  requestAccess: () => void;
  reportFailure: () => void;
};

export function useCameraAccess(): CameraAccess {
  const [permission, requestPermission, refreshPermission] = useCameraPermissions();
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(() => {
    // The user may come back from the system settings with another permission.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  return {
    status: hasFailed ? 'failed' : (permission?.status ?? 'loading'),
    requestAccess: () => void requestPermission(),
    reportFailure: () => setHasFailed(true),
  };
}

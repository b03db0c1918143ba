import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

/** Light status bar content while a dark screen is focused. The app's default is dark content. */
export function LightStatusBar() {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}

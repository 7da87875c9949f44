import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { inputsFromProxy, startApp } from '@/start-app';

// The dev proxy runs on the machine that served this bundle.
const host =
  Platform.OS === 'web' ? location.hostname : new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;

startApp(inputsFromProxy(`http://${host}:${process.env.EXPO_PUBLIC_DEV_PROXY_PORT}`));

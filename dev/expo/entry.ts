import { inputsFromProxy, startApp } from '@/start-app';

// The dev proxy runs on the machine that served this bundle. In development, Expo gives phones a `location` too.
startApp(inputsFromProxy(`http://${location.hostname}:${process.env.EXPO_PUBLIC_DEV_PROXY_PORT}`));

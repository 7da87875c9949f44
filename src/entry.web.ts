import { enableOfflineUse } from '@/data/offline-support.web';
import { inputsFromProxy, startApp } from './start-app';

startApp(inputsFromProxy(location.origin));
enableOfflineUse();

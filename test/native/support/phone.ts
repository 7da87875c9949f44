import { EventEmitter } from 'node:events';
import type { LatLng } from '@/geography/types';

export function newPhone() {
  return {
    /** `url`, `change` (of the app's state) and `command` (to a native view). */
    events: new EventEmitter().setMaxListeners(0),
    language: 'en',
    /** The link that launched the app. */
    link: null as string | null,
    isOnline: true,
    hasTiles: true,
    requests: [] as string[],
    sharedFiles: [] as string[],
    permission: { granted: false, canAskAgain: true },
    /** What the person answers when asked for their location. */
    allowsLocation: false,
    permissionDialogs: 0,
    recentFix: null as LatLng | null,
    findFix: (_options: object): Promise<LatLng> => Promise.reject(new Error('Location is switched off.')),
  };
}

/** The world beyond the native modules. Each test gets a new one, and may change it at any time. */
export const phone = {} as ReturnType<typeof newPhone>;

import { createStore, useStore, type StateCreator, type StoreApi } from 'zustand';
import { useServices, type Services } from './services';

/** Makes the hook of a zustand store that starts from, and can use, the services handed to the app. */
export function defineStore<State>(define: (services: Services) => StateCreator<State>) {
  const stores = new WeakMap<Services, StoreApi<State>>();
  function storeOf(services: Services) {
    if (!stores.has(services)) stores.set(services, createStore(define(services)));
    return stores.get(services)!;
  }
  return function useDefinedStore<Slice>(select: (state: State) => Slice): Slice {
    return useStore(storeOf(useServices()), select);
  };
}

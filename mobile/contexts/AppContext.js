// Provides what the entry point hands to the app, and the session service.
import { createContext, use, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createSessionService } from '../services/session.js';

const AppContext = createContext(null);

export function AppProvider({ adapters, apiUrl, children }) {
  const [value] = useState(() => ({ adapters, apiUrl, sessionService: createSessionService({ apiUrl, adapters }) }));

  useEffect(() => {
    value.sessionService.loadSession();
  }, [value]);

  return <AppContext value={value}>{children}</AppContext>;
}

export function useAppContext() {
  return use(AppContext);
}

export function useAdapters() {
  return useAppContext().adapters;
}

export function useSessionState() {
  return useStore(useAppContext().sessionService.store);
}

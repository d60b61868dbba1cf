// Provides the signed-in user and that user's services, once the stored cache and queue have been read.
import { hasPermission } from '@cellhaul/domain';
import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useState } from 'react';
import { createUserServices } from '../services/userServices.js';
import { isRetryableError } from '../utils/errorMessages.js';
import { useAppContext } from './AppContext.js';
import { useFeedback } from './FeedbackContext.js';

const ServicesContext = createContext(null);
const CurrentUserContext = createContext(null);

/** The services are built once. Give the provider a new `key` for another token or role. */
export function UserProvider({ session, fallback, children }) {
  const { adapters, apiUrl, sessionService } = useAppContext();
  const { showError } = useFeedback();
  const [isLoaded, setIsLoaded] = useState(false);

  const [services] = useState(() => {
    /** A screen without data shows the error itself, and a background query shows none. */
    function handleQueryError(error, query) {
      const isVisibleRefetch = query.meta?.isVisible && query.state.data !== undefined;
      if (isVisibleRefetch && isRetryableError(error)) showError(error, userServices.refreshScreen);
    }
    const userServices = createUserServices({
      apiUrl,
      adapters,
      session,
      clearSession: sessionService.clearSession,
      onError: showError,
      onQueryError: handleQueryError,
    });
    return userServices;
  });

  useEffect(() => {
    let isMounted = true;
    services.loadStoredData().then(() => {
      if (!isMounted) return;
      services.startServices();
      setIsLoaded(true);
    });
    return () => {
      isMounted = false;
      services.stopServices();
    };
  }, [services]);

  if (!isLoaded) return fallback;
  return (
    <ServicesContext value={services}>
      <CurrentUserContext value={session.user}>
        <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
      </CurrentUserContext>
    </ServicesContext>
  );
}

export function useServices() {
  return use(ServicesContext);
}

export function useCurrentUser() {
  return use(CurrentUserContext);
}

export function usePermission(permission) {
  return hasPermission(useCurrentUser(), permission);
}

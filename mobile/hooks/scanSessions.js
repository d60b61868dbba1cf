// Opens a continuous scanning session.
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useAdapters } from '../contexts/AppContext.js';
import { useFeedback } from '../contexts/FeedbackContext.js';
import { useCurrentUser } from '../contexts/UserContext.js';
import { createScanSession } from '../services/scanSession.js';

/** Returns the session with its `scans`, including those that an earlier visit left unfinished. */
export function useScanSession(sessionName) {
  const { storage } = useAdapters();
  const { id: userId } = useCurrentUser();
  const { showError } = useFeedback();
  const [session] = useState(() => createScanSession({ storage, userId, sessionName }));
  const scans = useStore(session.store, (state) => state.scans);

  useEffect(() => {
    session.loadScans().catch(showError);
  }, [session, showError]);

  return { ...session, scans };
}

// Opens a continuous scanning session, and classifies scanned codes for it.
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useAdapters } from '../contexts/AppContext.js';
import { useFeedback } from '../contexts/FeedbackContext.js';
import { useCurrentUser, useServices } from '../contexts/UserContext.js';
import { scannerText } from '../locales/scanner.js';
import { createScanSession } from '../services/scanSession.js';
import { lookUpUnit } from '../services/unitLookup.js';
import { getCodeLabel } from '../utils/labelFields.js';
import { toUnitSummary } from './bulkActions.js';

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

/** Returns a function from a code to the scan of its registered unit, `{ id, label, unit }`, or to `{ label, refusal }`. */
export function useUnitScanResolver() {
  const services = useServices();
  return async function resolveUnitScan(code) {
    const { unit, failure } = await lookUpUnit(services, code);
    if (!unit) return { label: getCodeLabel(code), refusal: scannerText.failures[failure].title };
    return { id: unit.id, label: unit.serial, unit: toUnitSummary(unit) };
  };
}

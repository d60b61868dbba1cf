// Random identifiers from the system's secure generator.
import { randomUUID } from 'expo-crypto';

export const crypto = { createUuid: () => randomUUID() };

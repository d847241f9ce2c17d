import { getRandomValues, randomUUID } from 'expo-crypto';

// Browsers and Node have this global, and Hermes does not.
Object.assign(globalThis, { crypto: { getRandomValues, randomUUID } });

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { getConfiguredAppleService } from '../apple/appleService.js';
import { getConfiguredAiService } from '../generation/aiService.js';

let dependencies;

/** Returns what handlers receive as their first argument. Tests pass their own variants. */
export function getDependencies() {
  if (!dependencies) {
    const app = initializeApp();
    const firestore = getFirestore(app);
    firestore.settings({ ignoreUndefinedProperties: true });
    dependencies = {
      firestore,
      auth: getAuth(app),
      aiService: getConfiguredAiService(),
      appleService: getConfiguredAppleService(),
      getNow: Date.now,
      logger,
    };
  }
  return dependencies;
}

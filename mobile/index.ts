import 'expo-router/entry';
import { defineBackgroundTask } from '@/services/platform/backgroundTask';
import { syncInBackground } from '@/stores/sync/backgroundSync';

// Here and not in a route, since Android starts the app for this task without drawing anything.
defineBackgroundTask(syncInBackground);

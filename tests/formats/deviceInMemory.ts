import { vi } from 'vitest';

// Import this first. It puts the device's store and keychain in memory, under the real code.
vi.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock('@/services/storage/deviceStore', async () => ({
  deviceStore: new (await import('../support/memoryStore')).MemoryStore(),
}));
vi.mock('@/services/storage/secrets', async () => ({
  secrets: new (await import('../support/memoryStore')).MemoryStore(),
}));

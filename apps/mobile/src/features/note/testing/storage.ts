import { memoryStore } from '@/services/storage/key-value-store';

export const deviceStorage = memoryStore();

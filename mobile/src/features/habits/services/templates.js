import { fetchAndKeep } from '@/storage';

/** Fetched ahead so that templates work offline. If this fails, their screen tries again and says so. */
export const keepHabitTemplates = () => fetchAndKeep('/templates').catch(() => {});

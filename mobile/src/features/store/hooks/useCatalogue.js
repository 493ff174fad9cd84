import { useRemote } from '@/storage';

export const useCatalogue = () => useRemote('/products', { keep: true });

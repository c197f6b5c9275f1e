import bundled from '@/assets/catalog.json';
import type { Catalog } from '@/study/question';

export const catalog = bundled as Catalog;

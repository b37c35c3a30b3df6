import type { IconName } from '@/ui/icon';

const ICONS: Record<string, IconName> = {
  owned: 'lotion-outline',
  wishlist: 'heart-outline',
  finished: 'flag-checkered',
};

export const listIcon = (listId: string): IconName => ICONS[listId] ?? 'format-list-bulleted';

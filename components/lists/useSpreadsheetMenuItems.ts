import type { ProjectContents } from '@/lib/projects';
import type { MenuItem } from '../ui';

export function useSpreadsheetMenuItems(contents: ProjectContents): MenuItem[] {
  return [];
}

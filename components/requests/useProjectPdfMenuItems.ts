import type { ProjectContents } from '@/lib/projects';
import type { MenuItem } from '../ui';

export function useProjectPdfMenuItems(contents: ProjectContents): MenuItem[] {
  return [];
}

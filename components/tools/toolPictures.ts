import type { PathStyle, Shape } from '@/lib/drawing';
import type { ToolId } from '@/lib/tools/toolIds';

function createPath(style: PathStyle, data: string): Shape {
  return { kind: 'path', style, data };
}

/** The line that the tool computes, in the accent colour. */
function createAccentPath(data: string): Shape {
  return { kind: 'path', style: 'outline', emphasis: 'active', data };
}

export const TOOL_PICTURES: Record<ToolId, Shape[]> = {
  mitre: [
    createPath('steel', 'M11 4H68V19H26Z'),
    createPath('steel', 'M7 8L22 23V53H7Z'),
    createAccentPath('M11 4L26 19M7 8L22 23'),
  ],
  compound: [
    createPath('steel', 'M3 38L28 31L35 35L10 42ZM10 42L35 35L39 45L10 53ZM3 38L10 42V53L3 49Z'),
    createPath('steel', 'M28 31L57 3L64 7L35 35ZM35 35L64 7L69 16L39 45Z'),
    createAccentPath('M28 31L35 35L39 45'),
  ],
  spacing: [
    createPath('steel', 'M3 3H9V53H3ZM63 3H69V53H63ZM9 7H63V11H9ZM9 43H63V47H9Z'),
    createAccentPath('M20 12V42M30.7 12V42M41.3 12V42M52 12V42'),
  ],
  bending: [
    createPath('steel', 'M16 3H21V24Q21 28 25 28H47Q51 28 51 24V11H56V24Q56 33 47 33H25Q16 33 16 24Z'),
    createPath('steel', 'M2 44H70V49H2Z'),
    createAccentPath('M23 39V54M53 39V54'),
  ],
  tube: [
    createPath('steel', 'M3 33H69V53H3Z'),
    createPath('steel', 'M21 33L42 3L58 14L45 33Q33 44 27 42Q22 40 21 33Z'),
    createAccentPath('M45 33Q33 44 27 42Q22 40 21 33'),
  ],
};

import type { SavedPlate } from '../../plates';
import type { RequestItems } from '../../requests';
import type { Article } from './delivery';

/** What a supplier delivers as one position. */
export type OrderItem = Article & { key: string; gradeCode: string; quantity: number; plate?: SavedPlate };

/** Lines of one profile, grade and length add up, since a delivery note has no piece marks or end cuts. */
export function listOrderItems({ lines, plates }: RequestItems): OrderItem[] {
  const itemsByKey = new Map<string, OrderItem>();
  for (const { profileId, gradeCode, lengthMm, quantity } of lines) {
    const key = `${profileId} ${gradeCode} ${lengthMm}`;
    const item = itemsByKey.get(key);
    if (item) item.quantity += quantity;
    else itemsByKey.set(key, { key, profileId, gradeCode, lengthMm, quantity, plateIndex: null });
  }
  const plateItems = plates.map((plate, plateIndex): OrderItem => {
    const { gradeCode, quantity } = plate;
    return { key: `plate ${plateIndex}`, profileId: null, lengthMm: null, plateIndex, gradeCode, quantity, plate };
  });
  return [...itemsByKey.values(), ...plateItems];
}

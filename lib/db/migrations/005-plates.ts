export const CREATE_PLATES: string[] = [];

export const CREATE_CUTTING: string[] = [];

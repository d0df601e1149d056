export const CREATE_CALCULATIONS: string[] = [];

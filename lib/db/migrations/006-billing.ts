export const CREATE_BILLING: string[] = [];

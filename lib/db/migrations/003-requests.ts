export const CREATE_REQUESTS: string[] = [];

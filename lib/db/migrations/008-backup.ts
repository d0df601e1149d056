export const CREATE_BACKUP: string[] = [];

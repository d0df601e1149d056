export const CREATE_SCANS: string[] = [];

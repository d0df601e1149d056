export * from './projectDocument';
export * from './requestDocument';
export * from './requestMail';

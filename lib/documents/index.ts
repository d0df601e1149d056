export * from './fileName';
export * from './dispatch';
export * from './model';
export * from './page';
export * from './pdf';
export * from './renderHtml';
export * from './tableLayout';

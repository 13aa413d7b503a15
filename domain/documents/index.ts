export * from './billDocuments';
export * from './historyDocument';
export { type BusinessDocument, DOCUMENT_NAMES, type DocumentTable, pdfName, type Section } from './layout';
export * from './sending';
export * from './statement';
export * from './statementDocument';

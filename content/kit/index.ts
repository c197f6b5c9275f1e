export * from './enumerate';
export * from './passage';
export * from './proof';
export * from './trees';

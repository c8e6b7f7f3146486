// Metro compiles the style sheet; TypeScript only needs to know that it can be imported.
declare module '*.css';

// Hermes has every method that polyfills.web.ts adds.
export {};

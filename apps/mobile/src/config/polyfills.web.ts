// Browsers have everything that the app needs.
export {};

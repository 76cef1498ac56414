export const FloatingCaptions = (): null => null;

/** A browser sends sound wherever the system does. */
export const SoundOutputButton = () => null;

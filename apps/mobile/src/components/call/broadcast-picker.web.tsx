/** A browser shows its own picker. */
export const BroadcastPicker = () => null;

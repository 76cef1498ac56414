/** How to join a room in order to listen to its tracks. */
export const LISTENING_OPTIONS = {
  // Cameras and screens are never received.
  autoSubscribe: false,
  dynacast: false,
  // On a single connection the SDK makes the offer for each new track, and waits first, which loses the first word.
  // On two, LiveKit offers at once. The SDK hands this on to its native part, though its own type leaves it out.
  singlePeerConnection: false,
};

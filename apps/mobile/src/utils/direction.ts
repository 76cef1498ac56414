// Screens and saved files order text by the same rules.
export {
  DIRECTION_MARKS,
  directionOf,
  directionOfLanguage,
  hasRightToLeft,
  isolate,
  isolated,
  marked,
  withNumbersInPlace,
  type Direction,
} from '@mvm/protocol';

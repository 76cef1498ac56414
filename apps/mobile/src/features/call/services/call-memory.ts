import { remember, usePreferences, type CallChoices } from '@/state/preferences';

const MAX_MEETINGS = 8;

/**
 * How this person left their devices in one meeting, and what they had asked for. It is kept on the device and not in the
 * tab, since a link tapped again opens a new tab, and a phone's app may be closed.
 */
export class CallMemory {
  choices: CallChoices;

  constructor(private readonly place: string) {
    this.choices = usePreferences.getState().calls?.find(([known]) => known === place)?.[1] ?? { off: [] };
  }

  keep(changes: Partial<CallChoices>): void {
    const choices = { ...this.choices, ...changes };
    // A tab that has lost its seat must not write over the choices of the one that has it.
    if (JSON.stringify(choices) === JSON.stringify(this.choices)) return;
    this.choices = choices;
    const others = usePreferences.getState().calls?.filter(([known]) => known !== this.place) ?? [];
    remember({ calls: [[this.place, choices], ...others.slice(0, MAX_MEETINGS - 1)] });
  }
}

import { create } from 'zustand';

/** Whether what is presented has the whole window, less the captions. */
export const useFullStage = create<boolean>(() => false);

export const setFullStage = (full: boolean): void => useFullStage.setState(full, true);

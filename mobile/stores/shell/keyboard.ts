import { getLocalValue, setLocalValue, useLocalValue } from './localValues';

// Speech input types letters by accident, so WCAG 2.1.4 asks that such keys can be turned off.
const OFF = 'singleKeysOff';

/** Whether a letter, digit or sign on its own is a shortcut on this device. */
export const singleKeysOn = () => !getLocalValue(OFF);

export const useSingleKeys = () => !useLocalValue(OFF);

export const setSingleKeys = (on: boolean) => setLocalValue(OFF, on ? '' : 'yes');

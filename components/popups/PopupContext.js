import {createContext, useContext} from 'react';

export const PopupContext = createContext(null);

/**
 * Returns stable functions that show something above every screen and sheet:
 * - `confirmAction({title, message, confirmLabel, cancelLabel, isDestructive})`
 *   resolves to a boolean.
 * - `showMenu({title, items})`; an item holds ListRow or OptionRow props.
 * - `showToast({message, action: {label, onPress}, isError})`
 * - `showCelebration({message, isSmall})`
 */
export function usePopups() {
  return useContext(PopupContext);
}

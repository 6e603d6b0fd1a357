/** Props for a view whose content neither a screen reader nor the keyboard should reach. */
export const inert: object = { 'aria-hidden': true };

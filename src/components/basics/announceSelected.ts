/** Props that tell a screen reader whether a button is the chosen one. ARIA calls such a button pressed. */
export const announceSelected = (selected: boolean | undefined) => ({
  accessibilityState: { selected },
  'aria-pressed': selected,
});

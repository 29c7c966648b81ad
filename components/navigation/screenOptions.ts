export const STACK_OPTIONS = { headerShown: false } as const;

/**
 * Slides up like a modal but stays in the stack. A native iOS modal would cover the bottom sheets,
 * which render at the root.
 */
export const MODAL_OPTIONS = { animation: 'slide_from_bottom', animationDuration: 280 } as const;

/** For the tab bar and toasts. Cards are flat. */
export const FLOATING_SHADOW = { boxShadow: '0 6px 20px rgba(11, 22, 32, 0.18)' };

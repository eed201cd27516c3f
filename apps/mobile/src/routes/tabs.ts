/** The routes that are tabs, in the bar's order. Every other route opens on top of them. */
export const TAB_NAMES = ['Home', 'Schedule', 'Access', 'Community', 'Profile', 'Staff'];

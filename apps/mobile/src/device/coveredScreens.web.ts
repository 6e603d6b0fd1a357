// The navigator hides a covered screen with `display: none`, so all in it measures zero.
export const coveredScreensKeepLayout: boolean = false;

/** Whether a screen keeps its measurements while another lies over it. */
export const coveredScreensKeepLayout: boolean = true;

export const ASSESSMENT_SCREENS = {};

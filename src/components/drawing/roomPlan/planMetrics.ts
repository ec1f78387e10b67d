// Sizes in plan units, which are points on screen. An export page or a small plan scales them all.

export const WALL_THICKNESS = 7;
export const LABEL_FONT_SIZE = 13;
export const AREA_FONT_SIZE = 18;
export const LABEL_HEIGHT = 22;
/** From the nearer face of a wall to its dimension line, on which the label is centred. */
export const DIMENSION_OFFSET = 19;
/** The space that labels need around the outline. */
export const LABEL_MARGIN = WALL_THICKNESS + DIMENSION_OFFSET + LABEL_HEIGHT / 2 + 3;

// The front and back of the trunk share one frame: the crown is at y = 0 and 1 cun is 16 units wide.

/** Half of the outline, from the neck down the arm and flank to the thigh. */
export const TRUNK_OUTLINE = `160,100 119,100! 122,135 121,160 110,180 82,195 50,205 28,214 14,236
  9,268 8,305 1,355 -6,410 -18,460 -40,560! -2,560! 24,490 36,440 46,380 52,325 55,290! 58,330
  64,380 70,425 70,455 62,495 49,545 40,605 40,665 48,760! 148,760! 154,700 157,660 160,648!`;

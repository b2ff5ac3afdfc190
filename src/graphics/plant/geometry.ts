/** Art-pixel measurements, shared by the sprite generator and the components. */
export const PLANT_SIZE = 64
export const SOIL_Y = 43
/** The first row below the pot. */
export const POT_BASE_Y = 63

export const FACE_RECT = { x: 22, y: 48, width: 20, height: 12 }
/** The square that contains every pot. */
export const POT_RECT = { x: 12, y: 31, width: 40, height: 40 }
/** The side of one cell of the overlay sheet (pests and dust). */
export const OVERLAY_SIZE = 11

/** Bitmap pixels per art pixel. A React Native Image smooths when it scales, so it needs this. */
export const BITMAP_SCALE = 6

/** A page may lock its orientation only in full screen. The preview follows the camera's own shape instead. */
export async function lockOrientation(): Promise<void> {}

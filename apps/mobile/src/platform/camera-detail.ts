/** A phone takes its pictures at the sensor's full size already. */
export const askForDetail = async (_viewId: string): Promise<void> => undefined;

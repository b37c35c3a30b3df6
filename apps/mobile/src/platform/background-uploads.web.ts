// A page runs only while it is open, so uploads carry on at the next visit.
export const wakeForUploads = async (_wanted: boolean) => undefined;

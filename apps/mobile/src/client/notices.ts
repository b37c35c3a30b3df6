/** Something that happened in the background and that the user should hear of. */
export interface Notice {
  tone: 'success' | 'info' | 'error';
  message: string;
  /** A scanned code that the notice offers to open. */
  barcode?: string;
}

export type Notify = (notice: Notice) => void;

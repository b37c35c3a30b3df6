export const savedId = (listId: string, productId: string) => `${listId}_${productId}`;
export const tickId = (day: string, stepId: string) => `${day}_${stepId}`;

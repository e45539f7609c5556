export async function sendQueuedMessage() {}

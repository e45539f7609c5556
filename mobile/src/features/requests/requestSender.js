export async function sendQueuedRequest() {}

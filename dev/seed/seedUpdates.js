export async function seedUpdates() {}

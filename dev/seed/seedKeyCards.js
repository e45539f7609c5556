export async function seedKeyCards() {}

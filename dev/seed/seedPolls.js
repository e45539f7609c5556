export async function seedPolls() {}

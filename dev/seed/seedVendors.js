export async function seedVendors() {}

export async function seedPackages() {}

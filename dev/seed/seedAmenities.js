export async function seedAmenities() {}

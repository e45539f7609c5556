export function registerReaderRoutes() {}
